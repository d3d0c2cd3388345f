import { router } from 'expo-router';

let waiting: ((signedIn: boolean) => void)[] = [];

/** Opens Sign-in over the current screen, which stays mounted. Resolves once Sign-in has closed. */
export function promptSignIn(): Promise<boolean> {
  return new Promise((resolve) => {
    waiting.push(resolve);
    if (waiting.length === 1) router.push('/sign-in');
  });
}

export function settleSignIn(signedIn: boolean): void {
  const resolvers = waiting;
  waiting = [];
  for (const resolve of resolvers) resolve(signedIn);
}
