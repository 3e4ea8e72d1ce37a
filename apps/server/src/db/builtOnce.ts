import { sql } from 'drizzle-orm';
import type { Database } from './database';

interface Prepared<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

const isAbsent = (value: unknown) => value === null || value === undefined;

// Drizzle would encode a null that came through a placeholder, so nulls are written into the query.
const placeholdersFor = <Values extends object>(values: Values) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      isAbsent(value) ? value : sql.placeholder(name),
    ]),
  ) as Values;

const shapeOf = (values: object) =>
  Object.entries(values)
    .map(([name, value]) => (isAbsent(value) ? `${name}=${value}` : name))
    .join();

let statementCount = 0;

/**
 * Writing and planning a query take longer than running it, so a hot one is prepared once for each
 * connection. `build` is given placeholders for the values: it may ask only whether one is absent.
 */
export function builtOnce<Values extends object, Result>(
  build: (
    db: Database,
    values: Values,
  ) => { prepare(name: string): Prepared<Result> },
) {
  const byConnection = new WeakMap<object, Map<string, Prepared<Result>>>();
  return (db: Database, values: Values) => {
    const byShape =
      byConnection.get(db._.session) ?? new Map<string, Prepared<Result>>();
    byConnection.set(db._.session, byShape);
    const shape = shapeOf(values);
    const query =
      byShape.get(shape) ??
      build(db, placeholdersFor(values)).prepare(`query_${statementCount++}`);
    byShape.set(shape, query);
    return query.execute(values as Record<string, unknown>);
  };
}
