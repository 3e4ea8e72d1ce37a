import { fsyncSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { tempFolder } from './support/process';
import { startTestServer } from './support/server';

vi.mock('node:fs', async original => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

test('the embedded database gets over a first start cut short, and syncs each commit to disk', async () => {
  const DATA_DIR = await tempFolder();
  await mkdir(join(DATA_DIR, 'database.new'));
  await writeFile(join(DATA_DIR, 'database.new/PG_VERSION'), '');
  const server = await startTestServer({ DATA_DIR });
  onTestFinished(() => server.stop());
  for (let commit = 0; commit < 5; commit++) {
    fsyncSync.mockClear();
    await server.postRequest();
    expect(fsyncSync).toHaveBeenCalled();
  }
});
