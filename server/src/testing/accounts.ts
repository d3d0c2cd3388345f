import { randomUUID } from 'node:crypto';
import type { ProfileChanges, Role, Session } from '@villa/domain/api/accounts';
import { ensureUser, grantRole, openSession, updateProfile } from '../accounts';
import type { Context } from '../context';

interface Account extends ProfileChanges {
  email?: string;
  role?: Role;
}

/** A session without the code, for a new account unless `email` names an existing one. */
export function signIn(
  { context }: { context: Context },
  {
    email = `${randomUUID()}@example.com`,
    role = 'seeker',
    ...profile
  }: Account = {},
): Promise<Session> {
  return context.store.write(async (tx) => {
    const id = await ensureUser(tx, { email }, context.now());
    await grantRole(tx, id, role);
    await updateProfile(tx, id, profile);
    return openSession(tx, id, context.now());
  });
}
