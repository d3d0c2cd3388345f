import type { Context } from '../context';
import type { Caller } from '../http/access';

export async function authenticate(
  context: Context,
  token: string,
): Promise<Caller | null> {
  void [context, token];
  return null;
}
