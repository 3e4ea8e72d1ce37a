import type { RememberedPrice } from '@cotiza/domain';
import {
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { sequence } from '../db/columns';
import { providers } from '../providers/tables';

export const priceBook = pgTable(
  'price_book',
  {
    providerId: uuid()
      .notNull()
      .references(() => providers.id),
    keyHash: text().notNull(),
    seq: sequence(),
    price: jsonb().$type<RememberedPrice>().notNull(),
  },
  table => [
    primaryKey({ columns: [table.providerId, table.keyHash] }),
    index().on(table.providerId, table.seq),
  ],
);
