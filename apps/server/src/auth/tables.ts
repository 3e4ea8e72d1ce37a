import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../db/columns';
import { providers } from '../providers/tables';

export const smsChallenges = pgTable('sms_challenges', {
  phone: text().primaryKey(),
  codeHash: text(),
  expiresAt: instant(),
  wrongCodes: integer().notNull().default(0),
  lockedUntil: instant(),
  touchedAt: instant().notNull(),
});

export const smsMessages = pgTable(
  'sms_messages',
  { id: primaryId(), phone: text().notNull(), sentAt: instant().notNull() },
  table => [index().on(table.phone, table.sentAt), index().on(table.sentAt)],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    providerId: uuid()
      .notNull()
      .references(() => providers.id),
    lastUsedAt: instant().notNull(),
  },
  table => [index().on(table.providerId), index().on(table.lastUsedAt)],
);
