import { sql } from 'drizzle-orm';
import { boolean, check, numeric, pgTable, text } from 'drizzle-orm/pg-core';
import { centavos } from '../db/columns';

export const settings = pgTable(
  'settings',
  {
    onlyRow: boolean().primaryKey().default(true),
    mode: text().$type<'demo' | 'production'>().notNull(),
    commissionPercent: numeric({
      precision: 5,
      scale: 2,
      mode: 'number',
    }).notNull(),
    minCommission: centavos().notNull(),
  },
  () => [check('settings_one_row', sql`only_row`)],
);
