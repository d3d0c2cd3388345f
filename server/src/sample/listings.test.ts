import { expect, it, onTestFinished } from 'vitest';
import { signIn } from '../testing/accounts';
import { getBody } from '../testing/market';
import { createTestServer } from '../testing/server';
import { addSampleListings } from './listings';

it('adds labelled listings with pictures, some where the map opens', async () => {
  const server = await createTestServer();
  onTestFinished(() => server.close());
  await addSampleListings(server.context, (await signIn(server)).user.id);

  expect((await getBody(server, '/listings', { q: '예시' })).total).toBe(150);
  const { items } = await getBody(server, '/listings', {
    bbox: '126.968,37.558,126.988,37.575',
  });
  expect(items.length).toBeGreaterThan(10);
  expect(
    (await server.call('GET', items[0].photoPaths[0])).headers['content-type'],
  ).toBe('image/jpeg');
});
