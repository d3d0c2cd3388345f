import { afterAll, beforeAll, expect, test } from 'vitest';
import { signIn } from '../testing/accounts';
import { postListing } from '../testing/listings';
import { createTestServer, type TestServer } from '../testing/server';
import { changeModerator } from './moderators';

let server: TestServer;
beforeAll(async () => void (server = await createTestServer()));
afterAll(() => server.close());

const read = async (url, { token }) =>
  (await server.call('GET', url, { token })).json();
const patch = ({ token }, body) => server.call('PATCH', '/me', { token, body });

test('a change keeps the rest of the profile', async () => {
  const session = await signIn(server);
  const first = {
    displayName: '집 구하는 중',
    gender: 'f',
    interestRegions: ['11', '11500-화곡동'],
    interestThemes: ['duplex'],
  };
  const workplace = {
    workplaceLat: 37.5,
    workplaceLng: 127,
    workplaceLabel: '강남역',
  };
  await patch(session, {
    ...first,
    displayName: ` ${first.displayName.normalize('NFD')} `,
  });
  await patch(session, workplace);
  expect(await read('/me', session)).toEqual({
    ...session.user,
    ...first,
    ...workplace,
  });

  await patch(session, { workplaceLat: null, workplaceLng: null });
  expect(await read('/me', session)).toEqual({ ...session.user, ...first });
});

test.each([
  { role: 'moderator' },
  { rewardPoints: 1 },
  { email: 'other@example.com' },
  { gender: 'x' },
  { displayName: 'a'.repeat(41) },
  { interestRegions: ['99999'] },
  { interestThemes: ['castle'] },
  { workplaceLat: 37.5 },
  { workplaceLat: 37.5, workplaceLng: null },
  { workplaceLat: null, workplaceLng: 127 },
  { workplaceLat: 127, workplaceLng: 37.5 },
])('refuses %j', async (changes) => {
  const session = await signIn(server);
  expect((await patch(session, changes)).statusCode).toBe(400);
  expect(await read('/me', session)).toEqual(session.user);
});

test('the operator makes a moderator, who is a lister again afterwards', async () => {
  const session = await signIn(server, { email: 'staff@example.com' });
  await changeModerator(server.context, 'add', 'Staff@Example.com');
  await postListing(server, session.token);
  expect((await read('/me', session)).role).toBe('moderator');
  await changeModerator(server.context, 'remove', 'staff@example.com');
  expect((await read('/me', session)).role).toBe('lister');
  await expect(
    changeModerator(server.context, 'remove', 'staff@example.com'),
  ).rejects.toThrow('is not a moderator');
  await expect(changeModerator(server.context, 'add', 'staff')).rejects.toThrow(
    'neither an email',
  );
});

test('a moderator’s notice reaches only those who opted in, and each reads their own', async () => {
  const [keen, alsoKeen] = [
    await signIn(server, { notifyOptIn: true }),
    await signIn(server, { notifyOptIn: true }),
  ];
  const moderator = await signIn(server, { role: 'moderator' });
  const body = { kind: 'benefit', title: '이사 지원', body: '<b>100%</b>' };
  expect(
    (await server.call('POST', '/notices', { ...keen, body })).statusCode,
  ).toBe(403);
  expect(
    (await server.call('POST', '/notices', { ...moderator, body })).json(),
  ).toEqual({ recipients: 2 });
  expect((await read('/me/notices', moderator)).total).toBe(0);

  const [{ id }] = (await read('/me/notices', keen)).items;
  await server.call('POST', '/me/notices/read', {
    ...keen,
    body: { ids: [id] },
  });
  expect((await read('/me/notices', keen)).items).toMatchObject([
    { ...body, isRead: true },
  ]);
  expect((await read('/me/notices', alsoKeen)).items).toMatchObject([
    { isRead: false },
  ]);
});
