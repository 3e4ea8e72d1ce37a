import { randomInt } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { MATERIALS } from '../../apps/server/test/support/client';
import { jobScreen, sendPrices } from './jobs';
import { launchServer } from './launchServer';
import { phoneApp } from './phoneApp';

// The browser logs every refusal and dropped connection; the tests cause those on purpose.
const EXPECTED_NOISE = /Failed to load resource|WebSocket connection to/;

// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
async function newServer({}, use) {
  const server = await launchServer();
  await use(server);
  await server.stop();
}

export const test = base.extend({
  sharedServer: [newServer, { scope: 'worker', timeout: 120_000 }],

  server: ({ sharedServer }, use) => use(sharedServer),

  /** The app on a phone in Piantini. Any error or warning in its console fails the test. */
  app: async ({ page, server }, use) => {
    const complaints = [];
    page.on('pageerror', error => complaints.push(error.stack));
    page.on('console', message => {
      if (
        ['error', 'warning'].includes(message.type()) &&
        !EXPECTED_NOISE.test(message.text())
      )
        complaints.push(message.text());
    });
    await use(await phoneApp(page, server));
    expect(complaints).toEqual([]);
  },

  /** Posts a request under a title of its own, since a worker's tests share one server. */
  post: async ({ server }, use) => {
    await use((changes = {}, base = MATERIALS) =>
      server.postRequest(
        { title: `${base.title} ${randomInt(1000, 9999)}`, ...changes },
        base,
      ),
    );
  },

  job: ({ app }, use) => use(jobScreen(app)),

  shop: async ({ server }, use) =>
    use(await server.signUp({ balanceDop: 1000 })),

  /** A request for goods, and the shop's quote of DOP 10,000 on it. */
  async sent({ shop, post }, use) {
    const request = await post();
    await use({ request, quote: await sendPrices(shop, request, 10_000) });
  },

  /** The same, accepted. */
  async won({ server, sent }, use) {
    await server.accept(sent.quote);
    await use(sent);
  },
});

/** For a test that moves the clock or reads all that a server holds. */
export const testAlone = test.extend({ server: newServer });

export { expect, launchServer };
