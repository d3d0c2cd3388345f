import type { Context } from '../context';
import { eraseListingsOf } from '../listings';
import { eraseMediaOf } from '../media';
import { eraseReportsOf } from '../reports';

/** Sessions, notices, favourites, interest and consultations go with the user's row, by cascade. */
export async function eraseAccount(
  context: Context,
  userId: string,
): Promise<void> {
  await context.store.write(async (tx) => {
    await eraseListingsOf(tx, userId);
    await eraseReportsOf(tx, userId, context.now());
    await tx.deleteFrom('users').where('id', '=', userId).execute();
  });
  await eraseMediaOf(context, userId);
}
