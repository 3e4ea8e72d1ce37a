import type { Actor, EventType } from '@cotiza/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, sequence } from '../db/columns';
import { providers } from '../providers/tables';
import { quotes } from '../quotes/tables';
import { requests } from '../requests/tables';

/** One log behind a quote's timeline, a provider's notices and the customer's event feed. */
export const events = pgTable(
  'events',
  {
    seq: sequence().primaryKey(),
    /** Its place in the customer's feed, given after the commit. */
    position: bigint({ mode: 'number' }).unique(),
    type: text().$type<EventType>().notNull(),
    actor: text().$type<Actor>().notNull(),
    requestId: uuid()
      .notNull()
      .references(() => requests.id),
    quoteId: uuid().references(() => quotes.id),
    extraId: uuid(),
    /** The provider to tell, if it is news to them. */
    notifyId: uuid().references(() => providers.id),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  table => [
    index().on(table.quoteId),
    index('events_notices')
      .on(table.notifyId, table.seq)
      .where(sql`notify_id is not null`),
    index('events_unread')
      .on(table.notifyId)
      .where(sql`notify_id is not null and not read`),
  ],
);
export type EventRow = typeof events.$inferSelect;
