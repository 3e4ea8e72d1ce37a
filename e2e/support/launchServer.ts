import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { connect } from '../../apps/server/test/support/client';
import { root, webBuild } from '../../scripts/lib/steps.mjs';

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
