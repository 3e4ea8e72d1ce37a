import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

export async function openPostgres(
  connectionString: string,
  migrationsFolder: string,
) {
  const pool = new pg.Pool({ connectionString });
  // A dropped connection fails its own query. Without listeners it would end the process as well.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  const db = drizzle(pool, { casing: 'snake_case' });
  await migrate(db, { migrationsFolder });
  return { db, pool, close: () => pool.end() };
}
