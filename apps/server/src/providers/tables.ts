import {
  DEFAULTS,
  type Badge,
  type RequestKind,
  type Specialty,
} from '@cotiza/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { centavos, instant, primaryId } from '../db/columns';

export const providers = pgTable(
  'providers',
  {
    id: primaryId(),
    /** Null once the account is purged. */
    phone: text().unique(),
    businessName: text().notNull(),
    category: text().$type<RequestKind>().notNull(),
    specialties: text().array().$type<Specialty[]>().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    referralCode: text().notNull().unique(),
    referredBy: uuid().references((): AnyPgColumn => providers.id),
    /** Written by wallet/ledger.ts alone. */
    balance: centavos().notNull().default(0),
    starsTotal: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    /** What operations granted or removed, which outranks the customers' votes. */
    badgeRulings: jsonb()
      .$type<Partial<Record<Badge, boolean>>>()
      .notNull()
      .default({}),
    earnedBadges: text().array().$type<Badge[]>().notNull().default([]),
    freeSendRequestId: uuid(),
    notifyNewRequests: boolean().notNull().default(true),
    notifyRadiusKm: integer().notNull().default(DEFAULTS.radiusKm),
    noticesReadAt: instant().notNull(),
    createdAt: instant().notNull(),
    deletionRequestedAt: instant(),
    purgedAt: instant(),
  },
  table => [
    index('providers_leaving')
      .on(table.deletionRequestedAt)
      .where(sql`deletion_requested_at is not null and purged_at is null`),
  ],
);
export type ProviderRow = typeof providers.$inferSelect;
