// Playwright fixtures: a real server per test, and pages for the app and the newsroom.
import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '../testServer.js';
import { startAppHost } from './appHost.js';
import {
  buildAppStorageState,
  buildNewsroomStorageState,
  DESKTOP,
  SMALL_PHONE,
} from './devices.js';

export { expect };
export { DESKTOP, LARGE_PHONE, SMALL_PHONE } from './devices.js';

export const test = baseTest.extend({
  /** The options of startTestServer. Set them with `test.use({ serverOptions })`. */
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startTestServer(serverOptions);
    await provide(server);
    await server.stop();
  },

  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter
    async ({}, provide) => {
      const host = await startAppHost();
      await provide(host.url);
      host.stop();
    },
    { scope: 'worker' },
  ],

  /** Opens a page in a new browser context. An uncaught error in the page fails the test. */
  // eslint-disable-next-line no-unused-vars -- depending on `server` closes the pages before it stops
  async openPage({ browser, server }, provide) {
    const contexts = [];
    const pageErrors = [];
    await provide(async (contextOptions) => {
      const context = await browser.newContext({
        reducedMotion: 'reduce',
        permissions: ['local-network-access'],
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  /**
   * Opens the app as a fresh install on a new device. `member` is a client from
   * `server.createUser()`; `standIns` names services of dev/standIns/index.js; other options,
   * such as `viewport` and `timezoneId`, go to the browser context.
   */
  async openApp({ openPage, server, appUrl }, provide) {
    await provide(
      async ({
        path = '/',
        member,
        preferences,
        standIns = [],
        serverUrl = server.url,
        ...contextOptions
      } = {}) => {
        const storageState = buildAppStorageState(appUrl, { member, preferences });
        const page = await openPage({ viewport: SMALL_PHONE, storageState, ...contextOptions });
        await page.addInitScript(
          (settings) => {
            window.previewSettings = settings;
          },
          { serverUrl, standIns },
        );
        await page.goto(`${appUrl}${path}`);
        return page;
      },
    );
  },

  /** Opens the newsroom as `staff`, a client from `server.createUser({ role })`, or signed out. */
  async openNewsroom({ openPage, server }, provide) {
    await provide(async ({ path = '/', staff, serverUrl = server.url, ...contextOptions } = {}) => {
      const storageState = buildNewsroomStorageState(serverUrl, { staff });
      const page = await openPage({ viewport: DESKTOP, storageState, ...contextOptions });
      await page.goto(`${serverUrl}/newsroom${path}`);
      return page;
    });
  },
});
