import type { Session } from '@villa/domain/api/accounts';
import type { PhoneOptions } from './phone';

/** Phone options for an app that starts signed in: `app.open('/me', signedIn(await signIn(app.server)))`. */
export function signedIn(
  { token, user }: Session,
  options: PhoneOptions = {},
): PhoneOptions {
  return {
    ...options,
    storage: {
      ...options.storage,
      'villa.token': token,
      'villa.session': JSON.stringify({
        state: { user, token: null },
        version: 0,
      }),
    },
  };
}
