import {
  bigint,
  bigserial,
  customType,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();
/** Order of arrival, which list cursors follow. */
export const sequence = () => bigserial({ mode: 'number' }).notNull();
export const centavos = () => bigint({ mode: 'number' });
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
export const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: data => Buffer.from(data),
});
