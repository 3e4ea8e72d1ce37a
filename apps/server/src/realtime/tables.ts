import { bigserial, pgTable } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../db/columns';

/** Where Socket.IO's adapter puts, for a minute at most, a message too large for NOTIFY. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: instant().notNull().defaultNow(),
  payload: bytes().notNull(),
});
