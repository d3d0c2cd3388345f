import { promptSignIn } from '@/lib/sign-in-prompt';
import { useSession } from '@/stores/session';

function requireSignIn(action?: () => void): void {
  if (useSession.getState().user) return action?.();
  void promptSignIn().then((signedIn) => signedIn && action?.());
}

/** Gives a function that runs an action at once, or after Sign-in when nobody is signed in. */
export function useRequireSignIn(): typeof requireSignIn {
  return requireSignIn;
}
