import {
  DEFAULTS,
  toCentavos,
  toDop,
  type CommissionTerms,
} from '@cotiza/domain';
import { StartupError, type Config } from '../config';
import type { Database } from '../db/database';
import { found } from '../refusal';
import { settings } from './tables';

interface StoredTerms {
  commissionPercent: number;
  minCommission: number;
}

export const termsOf = (row: StoredTerms): CommissionTerms => ({
  commissionPercent: row.commissionPercent,
  minCommissionDop: toDop(row.minCommission),
});

export const storedTerms = (terms: CommissionTerms): StoredTerms => ({
  commissionPercent: terms.commissionPercent,
  minCommission: toCentavos(terms.minCommissionDop),
});

export const currentTerms = async (db: Database) =>
  termsOf(found(await db.select().from(settings)));

export async function changeTerms(
  db: Database,
  changes: Partial<CommissionTerms>,
) {
  const before = termsOf(found(await db.select().from(settings).for('update')));
  await db.update(settings).set(storedTerms({ ...before, ...changes }));
}

/** A database keeps the mode that made it, so that a demo's money is never taken for real. */
export async function claimDatabase(db: Database, mode: Config['APP_MODE']) {
  await db
    .insert(settings)
    .values({ mode, ...storedTerms(DEFAULTS) })
    .onConflictDoNothing();
  const made = found(await db.select().from(settings)).mode;
  if (made !== mode)
    throw new StartupError(
      `This database was made with APP_MODE=${made} and cannot be opened with APP_MODE=${mode}.`,
    );
}
