import { randomInt } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { MATERIALS } from '../../apps/server/test/support/client';
import { launchServer } from './launchServer';
import { phoneApp } from './phoneApp';

// The browser logs every refusal and dropped connection; the tests cause those on purpose.
const EXPECTED_NOISE = /Failed to load resource|WebSocket connection to/;

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await launchServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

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
});

export { expect, launchServer };
