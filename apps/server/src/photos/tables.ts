import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant, primaryId } from '../db/columns';
import { providers } from '../providers/tables';

/** Photos live in the database, so that servers share them and one backup holds everything. */
export const photos = pgTable(
  'photos',
  {
    id: primaryId(),
    /** Null for a customer's photo, which is public. */
    providerId: uuid().references(() => providers.id),
    usedIn: text().$type<'request' | 'visit' | 'report'>(),
    jpeg: bytes().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.providerId),
    index('photos_unused')
      .on(table.createdAt)
      .where(sql`used_in is null`),
  ],
);
export type PhotoRow = typeof photos.$inferSelect;
