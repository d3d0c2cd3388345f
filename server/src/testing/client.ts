import type { Session } from '@villa/domain/api/accounts';
import type { LightMyRequestResponse } from 'fastify';
import type { VillaServer } from './process';
import type { TestServer } from './server';

export interface Client extends Pick<TestServer, 'call'> {
  /** Asks for a code, and returns the one that the server prints. */
  askCode(email: string): Promise<string>;
  signIn(email: string): Promise<Session>;
}

/** Calls a running `villa serve` over its socket, in the manner of `TestServer`. */
export function clientOf(server: VillaServer): Client {
  const call: Client['call'] = async (
    method,
    url,
    { token, query = {}, body, headers } = {},
  ) => {
    const target = new URL(url, server.origin);
    for (const [name, value] of Object.entries(query))
      target.searchParams.set(name, String(value));
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(target, {
      method,
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const rawPayload = Buffer.from(await response.arrayBuffer());
    const text = rawPayload.toString();
    return {
      statusCode: response.status,
      headers: Object.fromEntries(response.headers),
      rawPayload,
      body: text,
      json: () => JSON.parse(text),
    } as LightMyRequestResponse;
  };

  const askCode = async (email: string): Promise<string> => {
    const seen = server.output().length;
    const printed = (): string | undefined =>
      server
        .output()
        .slice(seen)
        .split(`Sign-in code for ${email}: `)[1]
        ?.slice(0, 6);
    const { statusCode, body } = await call('POST', '/auth/start', {
      body: { email },
    });
    if (statusCode !== 200) throw new Error(`No code for ${email}: ${body}`);
    while (!printed())
      await new Promise((resolve) => server.child.stdout.once('data', resolve));
    return printed() ?? '';
  };

  return {
    call,
    askCode,
    signIn: async (email) =>
      (
        await call('POST', '/auth/verify', {
          body: { email, code: await askCode(email) },
        })
      ).json<Session>(),
  };
}
