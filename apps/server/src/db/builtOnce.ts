import { sql, type AnyColumn } from 'drizzle-orm';
import type { Database } from './database';

/**
 * Drizzle takes longer to write a wide query than PostgreSQL takes to answer it, so the hot ones
 * are written once for each connection, with placeholders. They have no name, so each run is
 * planned for its own values.
 */
export function builtOnce<Query>(
  build: (db: Database) => { prepare(name: string): Query },
) {
  const byConnection = new WeakMap<object, Query>();
  return (db: Database) => {
    const query = byConnection.get(db._.session) ?? build(db).prepare('');
    byConnection.set(db._.session, query);
    return query;
  };
}

/** `inArray` for a list that is given later. */
export const isAmong = (column: AnyColumn, placeholder: string) =>
  sql`${column} = any(${sql.placeholder(placeholder)})`;
