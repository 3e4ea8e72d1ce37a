import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { test as base, expect } from '@playwright/test';
import { connect, MATERIALS } from '../../apps/server/test/support/client';
import { root, webBuild } from '../../scripts/lib/steps.mjs';
import { phoneApp } from './phoneApp';

/** The real server in a process of its own, serving the app's web build. */
export async function launchServer(settings = {}) {
  const env = {
    ...process.env,
    PORT: '0',
    DATABASE_URL: '',
    DATA_DIR: ':memory:',
    DEMO_SEED: '0',
    APP_DIR: webBuild,
    ...settings,
  };
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'apps/server/src/serve.ts'],
    { cwd: root, env, stdio: ['ignore', 'pipe', 'inherit'] },
  );
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const address = line.match(/API +(http\S+)/)?.[1];
      if (address) resolve(address);
    });
    child.on('exit', code =>
      reject(new Error(`The server exited with ${code}`)),
    );
  });
  async function stop() {
    child.kill('SIGTERM');
    await once(child, 'exit');
  }
  return { ...connect(url), stop };
}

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

export { expect };
