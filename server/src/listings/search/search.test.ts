import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { signIn } from '../../testing/accounts';
import { postListing, uploadPhoto } from '../../testing/listings';
import { getBody } from '../../testing/market';
import { fromHwagok, importLines } from '../../testing/reference';
import { createTestServer } from '../../testing/server';

const BUSAN = {
  lat: 35.16,
  lng: 129.16,
  regionCode: '26350-우동',
  address: '부산 해운대구 우동 7',
};
const SUWON = {
  lat: 37.3,
  lng: 127.01,
  regionCode: '41111-정자동',
  address: '경기 수원시 장안구 정자동 12',
};
const HOMES = {
  near: {
    ...fromHwagok(0, 990),
    title: 'Sunny 햇살 빌라',
    isDirectDeal: true,
    themes: ['duplex'],
  },
  beyond: {
    ...fromHwagok(0, 1010),
    dealType: 'monthly',
    deposit: 1e7,
    monthlyRent: 6e5,
    rooms: 1,
    areaM2: 20,
  },
  east: {
    ...fromHwagok(5000, 0),
    regionCode: '11470-목동',
    address: '서울 양천구 목동 5',
    dealType: 'presale',
    salePrice: 5e8,
    rooms: 5,
    areaM2: 90,
    themes: ['duplex', 'luxury'],
  },
  suwon: {
    ...SUWON,
    dealType: 'presale',
    salePrice: 3e8,
    rooms: 3,
    themes: ['newlywed'],
  },
  busan: { ...BUSAN, dealType: 'presale', salePrice: 2.5e8 },
  closed: { title: '햇살' },
  draft: { title: '햇살', status: 'draft' },
};

let server, hwagokId;
const names = {};
beforeAll(async () => {
  server = await createTestServer();
  await importLines(server.context, {
    '5호선': ['까치산 0 0 1', '오목교 5 0 2'],
    '2호선': ['오목교 5 0 1', '당산 8 0 2'],
  });
  hwagokId = (await getBody(server, '/stations')).stations.find(
    ({ name }) => name === '까치산',
  ).id;
  const { token } = await signIn(server);
  const photoPaths = [await uploadPhoto(server, token)];
  for (const [index, [name, home]] of Object.entries(HOMES).entries()) {
    server.context.setNow(new Date(Date.now() + index * 60_000).toISOString());
    const { id } = await postListing(server, token, { photoPaths, ...home });
    names[id] = name;
    if (name === 'closed')
      await server.call('PATCH', `/listings/${id}`, {
        token,
        body: { status: 'closed' },
      });
  }
});
afterAll(() => server.close());

const namesIn = ({ items }) => items.map(({ id }) => names[id]).join(' ');
const search = async (query) =>
  namesIn(await getBody(server, '/listings', query));

describe('GET /listings', () => {
  it.each([
    [{}, 'busan suwon east beyond near'],
    [
      { bbox: '', dealType: '', theme: '', q: '' },
      'busan suwon east beyond near',
    ],
    [{ bbox: '126.8,37.5,126.85,37.6', dealType: 'jeonse' }, 'near'],
    [{ regionCode: '11' }, 'east beyond near'],
    [{ regionCode: '41110' }, 'suwon'],
    [{ regionCode: '11500' }, 'beyond near'],
    [{ regionCode: '11470-목동' }, 'east'],
    [{ regionCode: '11470-신정동' }, ''],
    [{ line: 'seoul-5' }, 'east near'],
    [{ line: 'seoul-2' }, 'east'],
    [{ dealType: 'jeonse,monthly' }, 'beyond near'],
    [{ theme: 'duplex,luxury' }, 'east'],
    [{ theme: 'one_room,four_rooms' }, 'east beyond'],
    [{ theme: 'monthly_rent' }, 'beyond'],
    [{ rooms: 4 }, 'east'],
    [{ isNewBuild: false }, 'beyond near'],
    [{ isDirectDeal: true }, 'near'],
    [{ minPrice: 2e8, maxPrice: 2.5e8 }, 'busan near'],
    [{ minArea: 20, maxArea: 20 }, 'beyond'],
    [{ sort: 'price' }, 'beyond near busan suwon east'],
    [{ sort: 'price_desc', pageSize: 2, page: 2 }, 'busan near'],
    [{ sort: 'distance', lat: 37.3, lng: 127 }, 'suwon east near beyond busan'],
    [{ page: 9 }, ''],
  ])('answers %j with "%s"', async (query, expected) => {
    expect(await search(query)).toBe(expected);
  });

  it.each([
    ['햇살', 'near'],
    ['햇살빌라'.normalize('NFD'), 'near'],
    [' ＳＵＮＮＹ ', 'near'],
    ['화곡동 1056-3', 'beyond near'],
    ['서울특별시 양천구', 'east'],
    ['haeundae', 'busan'],
    ['화곡 원룸 월세', 'beyond'],
    ['까치산역', 'near'],
    ['오목교 분양', 'east'],
    ['%', ''],
  ])('finds the text "%s" in "%s"', async (q, expected) => {
    expect(await search({ q })).toBe(expected);
  });

  it('lists what lies within 1 km of a station, with the distance', async () => {
    const { items } = await getBody(server, '/listings', {
      stationId: hwagokId,
      sort: 'distance',
    });
    expect(items).toMatchObject([
      {
        metres: 990,
        nearestStation: { name: '까치산', metres: 990, walkingMinutes: 13 },
      },
    ]);
  });

  it.each([
    ['bbox', { bbox: '127,37,126,38' }],
    ['dealType', { dealType: 'swap' }],
    ['regionCode', { regionCode: '99999' }],
    ['line', { line: 'nowhere' }],
    ['stationId', { stationId: 'nowhere' }],
    ['maxPrice', { minPrice: 5, maxPrice: 4 }],
    ['sort', { sort: 'distance' }],
    ['q', { q: 'a b c d e f g h i j k' }],
  ])('names a bad %s', async (field, query) => {
    expect(
      (await server.call('GET', '/listings', { query })).json().fields,
    ).toHaveProperty(field);
  });

  it('gives the map every listing in view, whatever the page size, and a lone pin its id', async () => {
    const { clusters, total } = await getBody(server, '/listings', {
      bbox: '124,33,132,39',
      pageSize: 1,
    });
    expect(total).toBe(5);
    expect(clusters.map(({ count }) => count).sort()).toEqual([1, 4]);
    const pin = clusters.find(({ count }) => count === 1);
    expect(pin).toMatchObject({
      lat: BUSAN.lat,
      lng: BUSAN.lng,
      prices: { salePrice: 2.5e8 },
    });
    expect(names[pin.id]).toBe('busan');
    expect(await search({ bbox: Object.values(pin.bounds).join() })).toBe(
      'busan',
    );
  });
});

describe('GET /suggestions', () => {
  const suggest = async (query, interests?) => {
    const token = interests && (await signIn(server, interests)).token;
    return (await server.call('GET', '/suggestions', { query, token })).json();
  };

  it('lists presales newest first when it knows nothing', async () => {
    expect(namesIn(await suggest({}))).toBe('busan suwon east');
  });

  it('puts the nearest first', async () => {
    expect(namesIn(await suggest(fromHwagok(0, 0)))).toBe('east suwon busan');
  });

  it('ranks by interests, with or without a position', async () => {
    const interests = { interestRegions: ['41'], interestThemes: ['luxury'] };
    const answer = await suggest({}, interests);
    expect(namesIn(answer)).toBe('suwon east busan');
    expect(answer.items.slice(0, 2)).toMatchObject([
      { matchesRegion: true },
      { matchesRegion: false, matchedThemes: ['luxury'] },
    ]);
    expect(namesIn(await suggest(fromHwagok(0, 0), interests))).toBe(
      'east suwon busan',
    );
  });
});
