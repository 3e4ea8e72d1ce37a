import { LIMITS } from '@cotiza/domain';
import {
  deletionSchema,
  idField,
  instantField,
  providerSchema,
  textField,
  pageQuery,
} from '@cotiza/domain/schemas';
import * as z from 'zod';

export const reconciliationSchema = z.object({
  ok: z.boolean(),
  problems: z.array(z.object({ problem: z.string(), id: idField })),
});
export type Reconciliation = z.infer<typeof reconciliationSchema>;

export const providerSearchSchema = pageQuery.extend({
  search: textField(LIMITS.nameLength)
    .default('')
    .describe('An id, a phone number or part of a business name'),
});

const businessFields = { providerId: idField, businessName: z.string() };

export const lateCancellationSchema = z.object({
  ...businessFields,
  quoteId: idField,
  requestTitle: z.string(),
  reason: z.string().describe('visit_done, extra_approved or hours_passed'),
  refundedDop: z.number(),
  providerCount: z.int().describe("All of this provider's late cancellations"),
  cancelledAt: instantField.nullable(),
});
export type LateCancellation = z.infer<typeof lateCancellationSchema>;

export const unsettledDeletionSchema = deletionSchema
  .pick({ balanceDop: true, purgeAt: true })
  .extend({
    ...businessFields,
    phone: providerSchema.shape.phone,
    liveQuoteIds: z.array(idField),
  });
export type UnsettledDeletion = z.infer<typeof unsettledDeletionSchema>;

export const auditEntrySchema = z.object({
  action: z.string(),
  details: z.unknown(),
  createdAt: instantField,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
