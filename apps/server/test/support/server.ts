import { readConfig } from '../../src/config';
import { startServer } from '../../src/main';
import { connect } from './client';

/** The real server on a free port, with an empty database of its own. */
export async function startTestServer(settings = {}) {
  const config = readConfig({
    PORT: '0',
    DATA_DIR: ':memory:',
    DEMO_SEED: '0',
    LOG_LEVEL: 'error',
    ...settings,
  });
  const server = await startServer(config, () => {});
  return { ...connect(server.url), ...server };
}
