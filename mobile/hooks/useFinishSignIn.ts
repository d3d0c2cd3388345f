import type { User } from '@villa/domain/api/accounts';
import { useEffect, useRef } from 'react';
import { goBack } from '@/lib/navigation';
import { settleSignIn } from '@/lib/sign-in-prompt';
import { startSession } from '@/stores/session';

type FinishSignIn = (session: { token: string; user: User }) => Promise<void>;

/** For the Sign-in screen. Finishing goes back and resumes what asked for it; leaving abandons that. */
export function useFinishSignIn(): FinishSignIn {
  const signedIn = useRef(false);
  useEffect(() => () => settleSignIn(signedIn.current), []);

  return async ({ token, user }) => {
    await startSession(token, user);
    signedIn.current = true;
    goBack();
  };
}
