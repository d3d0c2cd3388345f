import type { LightMyRequestResponse } from 'fastify';
import { afterAll } from 'vitest';
import { signIn } from './accounts';
import { JEONSE_LISTING, uploadPhoto } from './listings';
import { createTestServer, type TestServer } from './server';

type Answer = Promise<LightMyRequestResponse>;

export interface TestLister {
  server: TestServer;
  token: string;
  photo: string;
  post(changes?: object, options?: Parameters<TestServer['call']>[2]): Answer;
  patch(id: string, body: object, token?: string): Answer;
  /** Reads as nobody unless given a token. */
  read(id: string, token?: string): Answer;
}

/** One server for a test file, with a signed-in user who has uploaded a photo. */
export async function startLister(): Promise<TestLister> {
  const server = await createTestServer();
  afterAll(() => server.close());
  const { token } = await signIn(server);
  const photo = await uploadPhoto(server, token);
  return {
    server,
    token,
    photo,
    post: (changes, options) =>
      server.call('POST', '/listings', {
        token,
        body: { ...JEONSE_LISTING, photoPaths: [photo], ...changes },
        ...options,
      }),
    patch: (id, body, as = token) =>
      server.call('PATCH', `/listings/${id}`, { token: as, body }),
    read: (id, as) => server.call('GET', `/listings/${id}`, { token: as }),
  };
}
