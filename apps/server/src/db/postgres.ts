import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { StartupError } from '../config';

const CONNECT_TIMEOUT_MS = 10_000;
/** A server that freezes in a transaction gives up its locks after this long. */
const IDLE_TRANSACTION_MS = 60_000;

const over = (client: pg.Pool | pg.PoolClient) =>
  drizzle(client, { casing: 'snake_case' });

/** Servers that start together take turns. Closing the connection frees the lock. */
async function migrateAlone(pool: pg.Pool, migrationsFolder: string) {
  const client = await pool.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot reach PostgreSQL at DATABASE_URL: ${cause.message || cause.code}`,
    );
  });
  try {
    await client.query(
      "select pg_advisory_lock(hashtext('cotiza migrations'))",
    );
    await migrate(over(client), { migrationsFolder });
  } finally {
    client.release(true);
  }
}

export async function openPostgres(
  connectionString: string,
  migrationsFolder: string,
  poolSize?: number,
) {
  const pool = new pg.Pool({
    connectionString,
    max: poolSize,
    application_name: 'cotiza',
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
  });
  // A dropped connection fails its own query. Without listeners it would end the process as well.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  await migrateAlone(pool, migrationsFolder);

  const db = over(pool);
  // One Drizzle for each connection, so that it keeps the queries it has built.
  const byClient = new WeakMap<pg.PoolClient, typeof db>();
  // Drizzle never returns a connection whose BEGIN failed, so outages would use up the pool.
  db.transaction = async (work, options) => {
    const client = await pool.connect();
    try {
      const connection = byClient.get(client) ?? over(client);
      byClient.set(client, connection);
      return await connection.transaction(work, options);
    } finally {
      client.release();
    }
  };
  return { db, pool, close: () => pool.end() };
}
