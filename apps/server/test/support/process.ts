import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { connect } from './client';

const ENTRY = fileURLToPath(new URL('../../src/serve.ts', import.meta.url));

export const PATIENTLY = { timeout: 30_000, interval: 50 };

export async function tempFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'cotiza-test-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

/** The server in a process of its own, until the test ends. Rejects with its output if it does not start. */
export async function spawnServer(settings) {
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY], {
    env: { PORT: '0', DEMO_SEED: '0', LOG_LEVEL: 'info', ...settings },
  });
  const ended = once(child, 'close');
  /** Gives the exit code. */
  async function end(signal) {
    child.kill(signal);
    return (await ended)[0];
  }
  onTestFinished(() => end('SIGKILL'));

  const ready =
    settings.APP_MODE === 'production'
      ? /listening at (http:[^"]+)"/
      : /API +(\S+) /;
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', text => (output += text));
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', function look() {
      if (!ready.test(output)) return;
      child.stdout.off('data', look);
      resolve(output.match(ready)[1]);
    });
    ended.then(([code]) => reject(new Error(`Exit ${code}: ${output}`)));
  });
  const keys = {
    customerKey: settings.CUSTOMER_API_KEY,
    opsKey: settings.OPS_API_KEY,
  };
  return { ...connect(url, keys), end, child, output: () => output };
}
