import { openContext, type Context } from '../context';
import { readSettings } from '../settings';

/** Opens the store that the settings name for the length of one command. */
export async function withContext(
  work: (context: Context) => Promise<void>,
): Promise<void> {
  const context = await openContext(readSettings(process.env));
  try {
    await work(context);
  } finally {
    await context.store.close();
  }
}
