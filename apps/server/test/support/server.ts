import { readConfig } from '../../src/config';
import { startServer } from '../../src/main';
import { holdAnswersToSchemas } from './answerCheck';
import { connect } from './client';
import { createTestDatabase } from './database';

holdAnswersToSchemas();

/**
 * The real server on a free port. Unless `settings` name a database or a folder, it gets an empty
 * database of its own: on PostgreSQL when TEST_DATABASE_URL is set, else in memory.
 */
export async function startTestServer(settings = {}) {
  const needsDatabase =
    process.env.TEST_DATABASE_URL &&
    !settings.DATABASE_URL &&
    !settings.DATA_DIR;
  const config = readConfig({
    PORT: '0',
    DATA_DIR: ':memory:',
    DEMO_SEED: '0',
    LOG_LEVEL: 'error',
    ...(needsDatabase && { DATABASE_URL: await createTestDatabase() }),
    ...settings,
  });
  const server = await startServer(config, () => {});
  return {
    ...connect(server.url, {
      customerKey: config.CUSTOMER_API_KEY,
      opsKey: config.OPS_API_KEY,
    }),
    ...server,
  };
}
