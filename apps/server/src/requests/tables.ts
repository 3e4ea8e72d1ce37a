import type {
  Contact,
  Fulfilment,
  ListItem,
  RequestKind,
  RequestState,
  Specialty,
  Vehicle,
} from '@cotiza/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import { instant, primaryId, sequence } from '../db/columns';

const transactionId = customType<{ data: string }>({ dataType: () => 'xid8' });
const thisTransaction = sql`pg_current_xact_id()`;

export const requests = pgTable(
  'requests',
  {
    id: primaryId(),
    seq: sequence(),
    kind: text().$type<RequestKind>().notNull(),
    status: text().$type<RequestState>().notNull(),
    title: text().notNull(),
    description: text().notNull(),
    items: jsonb().$type<ListItem[]>().notNull(),
    vehicle: jsonb().$type<Vehicle>(),
    fulfilment: text().array().$type<Fulfilment[]>().notNull(),
    siteVisit: boolean().notNull(),
    specialty: text().$type<Specialty>().notNull(),
    photos: text().array().notNull(),
    areaLat: doublePrecision().notNull(),
    areaLng: doublePrecision().notNull(),
    areaLabel: text().notNull(),
    /** Null once the provider who won the request is purged. */
    contact: jsonb().$type<Contact>(),
    deadline: date(),
    closesOn: date().notNull(),
    quoteCount: integer().notNull().default(0),
    createdAt: instant().notNull(),
    /** How each server's feed finds what changed. SQL written by hand must set it too. */
    changedIn: transactionId()
      .notNull()
      .default(thisTransaction)
      .$onUpdate(() => thisTransaction),
  },
  table => [
    index().on(table.changedIn),
    index('requests_open')
      .on(table.seq)
      .where(sql`status = 'open'`),
    index('requests_closing')
      .on(table.closesOn)
      .where(sql`status = 'open'`),
  ],
);
export type RequestRow = typeof requests.$inferSelect;
