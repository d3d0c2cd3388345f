import type { Session } from '@villa/domain/api/accounts';
import type { Locator, Page } from 'playwright-core';
import { printedCode } from '../../server/src/testing/accounts';
import type { TestServer } from '../../server/src/testing/server';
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

export function press(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

export function field(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name });
}

/** Goes through the open Sign-in screen with the code that the server prints. */
export async function signInOnScreen(
  page: Page,
  server: TestServer,
  address: string,
): Promise<void> {
  await field(page, 'Email or mobile number').fill(address);
  await press(page, 'Send code');
  await field(page, 'Six-digit code').waitFor();
  await field(page, 'Six-digit code').fill(printedCode(server, address));
}
