import type { Deal } from '@villa/domain/deals';
import type { LightMyRequestResponse } from 'fastify';
import { afterEach, beforeEach, expect } from 'vitest';
import { importDeals } from './deals';
import { type TestServer, createTestServer } from './server';

type Query = Record<string, string | number>;

export interface TestMarket {
  server(): TestServer;
  load(deals: Partial<Deal>[]): Promise<void>;
  setNow(instant: string): void;
  call(
    url: string,
    query: Query,
    headers?: Record<string, string>,
  ): Promise<LightMyRequestResponse>;
  /** The body of an answer that must succeed. */
  get<Body>(url: string, query?: Query): Promise<Body>;
}

export async function getBody<Body>(
  server: TestServer,
  url: string,
  query: Query = {},
): Promise<Body> {
  const response = await server.call('GET', url, { query });
  expect(response.statusCode, response.body).toBe(200);
  return response.json<Body>();
}

/** Gives each test of the file an empty server, on a day in February 2027. */
export function useMarket(): TestMarket {
  let server: TestServer;
  beforeEach(async () => {
    server = await createTestServer();
    server.context.setNow('2027-02-10T00:00:00Z');
  });
  afterEach(() => server.close());
  return {
    server: () => server,
    load: (deals) => importDeals(server.context, deals),
    setNow: (instant) => server.context.setNow(instant),
    call: (url, query, headers) => server.call('GET', url, { query, headers }),
    get: (url, query) => getBody(server, url, query),
  };
}

/** One deal for each unit price, given in millions of KRW per m². */
export function atPrices(
  millions: number[],
  deal: Partial<Deal> = {},
): Partial<Deal>[] {
  const { areaM2 = 50 } = deal;
  return millions.map((unitPrice) => ({
    ...deal,
    areaM2,
    price: Math.round(unitPrice * 1e6 * areaM2),
  }));
}
