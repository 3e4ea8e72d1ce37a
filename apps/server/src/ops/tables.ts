import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, sequence } from '../db/columns';

export const auditLog = pgTable('audit_log', {
  seq: sequence().primaryKey(),
  action: text().notNull(),
  details: jsonb().$type<unknown>().notNull(),
  createdAt: instant().notNull(),
});
