import type { Listing, ListingRequest } from '@villa/domain/api/listings';
import type { MediaResponse } from '@villa/domain/api/media';
import type { LightMyRequestResponse } from 'fastify';
import sharp from 'sharp';
import type { TestServer } from './server';

type Server = Pick<TestServer, 'call'>;

/** A complete jeonse listing in 화곡동, but for its photos. */
export const JEONSE_LISTING = {
  dealType: 'jeonse',
  deposit: 200_000_000,
  areaM2: 50,
  rooms: 2,
  floor: 3,
  address: '서울 강서구 화곡동 1056-3',
  regionCode: '11500-화곡동',
  lat: 37.5415,
  lng: 126.8404,
} as const satisfies ListingRequest;

export function testPhoto(
  width: number = 64,
  height: number = 48,
  background: string = 'teal',
): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export function sendFile(
  server: Server,
  token: string | undefined,
  file: Buffer,
  field: string = 'file',
): Promise<LightMyRequestResponse> {
  const body = new FormData();
  body.append(
    field,
    new Blob([new Uint8Array(file)], { type: 'image/jpeg' }),
    'photo.jpg',
  );
  return server.call('POST', '/media', { token, body });
}

function created<Body>(response: LightMyRequestResponse): Body {
  if (response.statusCode !== 201)
    throw new Error(`Refused with ${response.statusCode}: ${response.body}`);
  return response.json<Body>();
}

export async function uploadPhoto(
  server: Server,
  token: string,
): Promise<string> {
  return created<MediaResponse>(
    await sendFile(server, token, await testPhoto()),
  ).path;
}

/** Publishes `JEONSE_LISTING` with one new photo, and whatever is overridden. */
export async function postListing(
  server: Server,
  token: string,
  overrides: ListingRequest = {},
): Promise<Listing> {
  const photoPaths = overrides.photoPaths ?? [await uploadPhoto(server, token)];
  return created(
    await server.call('POST', '/listings', {
      token,
      body: { ...JEONSE_LISTING, photoPaths, ...overrides },
    }),
  );
}
