import { onTestFinished } from 'vitest';
import { createTestContext, type TestContext } from './context';

/** An empty store that lasts until the running test ends. */
export async function freshContext(
  now: string = '2026-09-15T00:00:00Z',
): Promise<TestContext> {
  const context = await createTestContext();
  context.setNow(now);
  onTestFinished(() => context.dispose());
  return context;
}
