// A throwaway PostgreSQL cluster for tests and benchmarks.
import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { aptInstall, canUseApt, fail, findOnPath } from './steps.mjs';

// Debian keeps the server's programs off PATH, in a folder for each major version.
const DEBIAN_FOLDER = '/usr/lib/postgresql';

export function findPrograms() {
  const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER) : [];
  const initdb =
    versions
      .sort((a, b) => b - a)
      .map(version => join(DEBIAN_FOLDER, version, 'bin/initdb'))
      .find(existsSync) ?? findOnPath('initdb');
  return initdb && dirname(realpathSync(initdb));
}

function installPostgres() {
  if (findPrograms()) return;
  if (canUseApt()) return aptInstall('postgresql');
  fail(
    'This needs PostgreSQL. Install it so that `initdb` is on PATH, and run the command again.',
  );
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = flag => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/**
 * Makes a cluster in a temp folder and starts it on a free loopback port. `stop`, `start` and
 * `restart` keep the data and the port, and the mode `immediate` is a crash. `remove` ends it for
 * good. `settings` are PostgreSQL's own, such as `{ fsync: 'off' }`.
 */
export async function startPostgres(settings = {}) {
  installPostgres();
  const programs = findPrograms();
  const user = unprivilegedUser();
  const folder = await mkdtemp(join(tmpdir(), 'cotiza-postgres-'));
  if (user) await chown(folder, user.uid, user.gid);
  const call = (program, ...args) =>
    promisify(execFile)(join(programs, program), ['-D', 'data', ...args], {
      ...user,
      cwd: folder,
    });

  const password = randomUUID();
  await writeFile(join(folder, 'password'), password);
  await call(
    'initdb',
    '--username=cotiza',
    '--auth=scram-sha-256',
    '--pwfile=password',
    '--encoding=UTF8',
    '--locale=C',
    '--no-sync',
  );

  const port = await freePort();
  const options = Object.entries({
    listen_addresses: '127.0.0.1',
    port,
    unix_socket_directories: '',
    max_connections: 300,
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const start = () => call('pg_ctl', 'start', '-l', 'log', '-o', options);
  const stop = (mode = 'fast') => call('pg_ctl', 'stop', '-m', mode);
  await start();

  return {
    url: `postgres://cotiza:${password}@127.0.0.1:${port}/postgres`,
    port,
    start,
    stop,
    async restart(mode) {
      await stop(mode);
      await start();
    },
    async remove() {
      if (existsSync(join(folder, 'data/postmaster.pid')))
        await stop('immediate');
      await rm(folder, { recursive: true });
    },
  };
}
