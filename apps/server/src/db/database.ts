import { fileURLToPath } from 'node:url';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import type { Config } from '../config';

/** What both drivers give for raw SQL. */
interface RawRows extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

/** Either database, or a transaction on it. */
export type Database = PgDatabase<RawRows>;

interface OpenDatabase {
  db: Database;
  /** PostgreSQL only. */
  pool?: pg.Pool;
  close(): Promise<void>;
}

const migrationsFolder = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

/** Only the driver in use is loaded, since the embedded one is large. */
export async function openDatabase({
  DATABASE_URL,
  DATABASE_POOL_SIZE,
  DATA_DIR,
}: Pick<
  Config,
  'DATABASE_URL' | 'DATABASE_POOL_SIZE' | 'DATA_DIR'
>): Promise<OpenDatabase> {
  return DATABASE_URL
    ? (await import('./postgres')).openPostgres(
        DATABASE_URL,
        migrationsFolder,
        DATABASE_POOL_SIZE,
      )
    : (await import('./embedded')).openEmbedded(DATA_DIR, migrationsFolder);
}
