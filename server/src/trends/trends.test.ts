import { DealFlag } from '@villa/domain/deals';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { importDeals } from '../testing/deals';
import { createTestServer, type TestServer } from '../testing/server';
import {
  dealsIn,
  getTrends,
  importTrendStations,
  valuesByKey,
} from '../testing/trends';
import { placementShares } from '.';

const [HWAGOK, MAGOK, BONGCHEON, BUJEON] = [
  '11500-화곡동',
  '11500-마곡동',
  '11620-봉천동',
  '26230-부전동',
];
let server: TestServer;
const load = (...deals: ReturnType<typeof dealsIn>[]) =>
  importDeals(server.context, deals.flat());

beforeEach(async () => {
  server = await createTestServer();
  server.context.setNow('2024-09-15T00:00:00Z');
});
afterEach(() => server.close());

describe('regions', () => {
  beforeEach(() =>
    load(
      dealsIn(HWAGOK, '2024-05', 3),
      dealsIn(MAGOK, '2024-05', 1, { builtYear: 0 }),
      dealsIn(BONGCHEON, '2024-05', 5),
      dealsIn(BUJEON, '2024-05', 2),
      dealsIn('41111-정자동', '2024-05', 1),
      dealsIn(HWAGOK, '2024-05', 1, { flags: DealFlag.cancelled }),
      dealsIn(HWAGOK, '2024-05', 1, { flags: DealFlag.publicBuyer }),
      dealsIn(HWAGOK, '2024-04', 7, { dealType: 'jeonse' }),
    ),
  );

  it('ranks districts by market sales, and keeps the whole total when the list is cut', async () => {
    const trends = await getTrends(server, {
      dimension: 'region',
      from: '2024-05',
      limit: 2,
    });
    expect(trends.series).toMatchObject([
      {
        key: '11620',
        label: '서울 관악구',
        labelEn: 'Gwanak-gu, Seoul',
        total: 5,
        values: [5],
      },
      { key: '11500', total: 4 },
    ]);
    expect(trends).toMatchObject({
      measure: 'sale',
      seriesCount: 4,
      overall: { total: 12 },
    });
  });

  it.each([
    ['11', { 11620: [5], 11500: [4] }],
    ['41110', { 41111: [1] }],
    ['11500', { [HWAGOK]: [3], [MAGOK]: [1] }],
  ])('narrows to %s', async (regionCode, expected) => {
    expect(
      valuesByKey(
        await getTrends(server, { dimension: 'region', last: 1, regionCode }),
      ),
    ).toEqual(expected);
  });

  it('runs from 2014-07 to the latest month of the measure', async () => {
    const jeonse = await getTrends(server, {
      dimension: 'region',
      measure: 'jeonse',
      from: '2009-01',
    });
    expect(jeonse).toMatchObject({
      from: '2014-07',
      to: '2024-04',
      latestMonth: '2024-04',
      overall: { total: 7 },
    });
    expect(
      [jeonse.months, jeonse.provisional, jeonse.series[0]!.values].map(
        ({ length }) => length,
      ),
    ).toEqual([118, 118, 118]);
    expect(
      await getTrends(server, { dimension: 'region', last: 500 }),
    ).toMatchObject({ from: '2014-07', to: '2024-05' });
  });

  it('never reaches the running month', async () => {
    expect(
      await getTrends(server, { dimension: 'region', to: '9999-12' }),
    ).toMatchObject({ to: '2024-08' });
  });

  it('answers a retired code for its successor', async () => {
    expect(
      await getTrends(server, { dimension: 'region', regionCode: '42' }),
    ).toMatchObject({
      regionCode: '51',
      series: [],
      missingProvinces: ['51'],
    });
  });

  it('shows a new import without a restart', async () => {
    await getTrends(server, { dimension: 'region' });
    await load(dealsIn(HWAGOK, '2024-06', 9));
    expect(
      (await getTrends(server, { dimension: 'region' })).series[0],
    ).toMatchObject({ key: '11500', total: 13 });
  });
});

it('keeps bands in order, with the lower price bound and the upper area bound inside', async () => {
  await load(
    dealsIn(HWAGOK, '2024-05', 1, { price: 99_990_000, areaM2: 40 }),
    dealsIn(HWAGOK, '2024-05', 2, { price: 100_000_000, areaM2: 40.01 }),
    dealsIn(BUJEON, '2024-05', 3, { price: 700_000_000, areaM2: 85 }),
  );
  const totals = async (query: Parameters<typeof getTrends>[1]) =>
    (await getTrends(server, query)).series.map(({ total }) => total);
  expect(await totals({ dimension: 'price_band', limit: 1 })).toEqual([
    1, 2, 0, 0, 0, 0, 3,
  ]);
  expect(await totals({ dimension: 'area_band' })).toEqual([1, 2, 3, 0]);
  expect(await totals({ dimension: 'area_band', regionCode: '26' })).toEqual([
    0, 0, 3, 0,
  ]);
});

describe('lines', () => {
  const loadDeals = () =>
    load(
      ...['2024-04', '2024-05'].flatMap((month) => [
        dealsIn(HWAGOK, month, 4),
        dealsIn(BONGCHEON, month, 3),
        dealsIn(BUJEON, month, 2),
        dealsIn(MAGOK, month, 1),
      ]),
    );
  const loadStations = () => importTrendStations(server.context);

  it.each([
    ['deals', loadDeals, loadStations],
    ['stations', loadStations, loadDeals],
  ])(
    'counts a deal once per line from its opening month, with %s loaded first',
    async (name, first, second) => {
      await first();
      expect(await getTrends(server, { dimension: 'line' })).toMatchObject({
        series: [],
        stationsLoaded: name === 'stations',
      });
      await second();
      const trends = await getTrends(server, { dimension: 'line', last: 2 });
      expect(valuesByKey(trends)).toEqual({
        'seoul-2': [3, 7],
        'seoul-5': [4, 4],
        'busan-1': [2, 2],
      });
      expect(trends.series[0]).toMatchObject({
        label: '서울 2호선',
        colour: expect.stringMatching(/^#[\dA-F]{6}$/i),
      });
      expect(
        valuesByKey(
          await getTrends(server, {
            dimension: 'line',
            last: 2,
            regionCode: '11500',
          }),
        ),
      ).toEqual({
        'seoul-2': [0, 4],
        'seoul-5': [4, 4],
      });
    },
  );

  it('gives the share of deals that no line serves', async () => {
    expect(await placementShares(server.context)).toBeNull();
    await loadDeals();
    expect(await placementShares(server.context)).toEqual({
      notNearLine: 1,
      noCentre: 1,
    });
    await loadStations();
    expect(await placementShares(server.context)).toEqual({
      notNearLine: 0.1,
      noCentre: 0.1,
    });
  });
});

describe('months that cannot be trusted', () => {
  const both = (month: string, count: number) => [
    ...dealsIn(HWAGOK, month, count),
    ...dealsIn(BUJEON, month, 1),
  ];

  it('leaves missing, partly loaded and provisional months out of changes, on both sides', async () => {
    await load(
      both('2024-01', 10),
      dealsIn(HWAGOK, '2024-02', 20),
      both('2024-04', 40),
      both('2024-05', 15),
      both('2024-06', 1),
      both('2024-07', 2),
      both('2024-08', 3),
    );
    const all = await getTrends(server, {
      dimension: 'region',
      from: '2024-01',
    });
    expect(all.series[0]!.values).toEqual([10, 20, null, 40, 15, 1, 2, 3]);
    expect(all.provisional).toEqual([
      false,
      true,
      false,
      false,
      false,
      false,
      false,
      true,
    ]);
    expect(all).toMatchObject({
      preceding: null,
      overall: { comparable: null },
    });

    const recent = await getTrends(server, { dimension: 'region', last: 4 });
    expect(recent.preceding).toEqual({
      from: '2024-01',
      to: '2024-04',
      monthsCompared: 1,
    });
    expect(recent.series[0]).toMatchObject({
      total: 21,
      comparable: { current: 15, previous: 10 },
    });

    const seoul = await getTrends(server, {
      dimension: 'region',
      last: 4,
      regionCode: '11',
    });
    expect(seoul.series[0]!.comparable).toEqual({ current: 16, previous: 30 });
    const busan = await getTrends(server, {
      dimension: 'region',
      from: '2024-01',
      to: '2024-02',
      regionCode: '26',
    });
    expect(busan.overall.values).toEqual([1, null]);
  });

  it('does not mark the country for a tiny province that had no deals', async () => {
    await load(
      dealsIn(HWAGOK, '2024-04', 200),
      dealsIn('36110-조치원읍', '2024-04', 1),
      dealsIn(HWAGOK, '2024-05', 200),
    );
    expect(
      (await getTrends(server, { dimension: 'region', last: 2 })).provisional,
    ).toEqual([false, false]);
  });

  it('marks a province in a month that holds only one of its districts', async () => {
    await load(
      dealsIn(HWAGOK, '2024-04', 90),
      dealsIn(BONGCHEON, '2024-04', 5),
      dealsIn(BONGCHEON, '2024-05', 5),
    );
    const marks = async (regionCode: string) =>
      (await getTrends(server, { dimension: 'region', last: 2, regionCode }))
        .provisional;
    expect(await marks('11')).toEqual([false, true]);
    expect(await marks('11500')).toEqual([false, true]);
    expect(await marks('11620')).toEqual([false, false]);
  });
});

it('answers an empty store with no months', async () => {
  expect(await getTrends(server, { dimension: 'region' })).toMatchObject({
    latestMonth: null,
    months: [],
    series: [],
  });
  expect(await getTrends(server, { dimension: 'gender' })).toMatchObject({
    measure: 'interest',
    firstMonth: null,
    months: [],
  });
});

it.each([
  ['', 'dimension'],
  ['dimension=colour', 'dimension'],
  ['dimension=gender&measure=sale', 'measure'],
  ['dimension=price_band&measure=interest', 'measure'],
  ['dimension=region&from=2016-13', 'from'],
  ['dimension=region&from=2016-02&to=2016-01', 'from'],
  ['dimension=region&from=2016-02&last=3', 'last'],
  ['dimension=region&limit=501', 'limit'],
  [`dimension=region&regionCode=${encodeURIComponent(HWAGOK)}`, 'regionCode'],
])('refuses ?%s and names %s', async (query, field) => {
  const response = await server.app.inject(`/trends?${query}`);
  expect([response.statusCode, Object.keys(response.json().fields)]).toEqual([
    400,
    [field],
  ]);
});

it('answers 404 for an unknown region', async () => {
  expect(
    (await server.app.inject('/trends?dimension=region&regionCode=99'))
      .statusCode,
  ).toBe(404);
});
