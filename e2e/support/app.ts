import type { Browser, Page } from 'playwright-core';
import { afterAll, afterEach, beforeAll, describe, expect } from 'vitest';
import {
  createTestServer,
  type TestServer,
} from '../../server/src/testing/server';
import { CHROMIUM, launchChromium } from './chromium';
import { newPhone, type PhoneOptions } from './phone';

export interface BrowserApp {
  /** Ready once the tests and their `beforeAll` hooks run. */
  readonly server: TestServer;
  /** Opens a screen, such as `/prices?regionCode=11500`, on a new phone that closes with the test. */
  open(screen: string, options?: PhoneOptions): Promise<Page>;
}

/** Tests of the web export in Chromium, against one real server on an empty throwaway store. */
export function describeApp(
  title: string,
  tests: (app: BrowserApp) => void,
): void {
  if (!CHROMIUM && !process.env.CI) {
    describe.skip(`${title} (skipped: Chromium is not installed)`, () =>
      tests({} as BrowserApp));
    return;
  }
  describe(title, () => {
    let server: TestServer;
    let browser: Browser;
    let origin: string;
    const crashes: string[] = [];

    beforeAll(async () => {
      [server, browser] = await Promise.all([
        createTestServer(),
        launchChromium(),
      ]);
      origin = await server.app.listen({ port: 0, host: '127.0.0.1' });
    });
    afterEach(async () => {
      await Promise.all(browser.contexts().map((context) => context.close()));
      for (const route of server.routes) server.setFault(route, null);
      expect(crashes.splice(0), 'uncaught errors in the page').toEqual([]);
    });
    afterAll(async () => {
      await browser.close();
      await server.close();
    });

    tests({
      get server(): TestServer {
        return server;
      },
      open: async (screen, options) => {
        const page = await newPhone(browser, origin, options);
        page.on('pageerror', (error) =>
          crashes.push(error.stack ?? error.message),
        );
        await page.goto(`/app${screen}`);
        return page;
      },
    });
  });
}
