import * as z from 'zod';
import { FULFILMENTS, PART_CONDITIONS } from '../catalog';
import { HOUR_MS } from '../days';
import { LIMITS } from '../limits';
import {
  dopField,
  idField,
  itemIdField,
  quantityField,
  setOf,
  textField,
} from './fields';
import { listItemSchema } from './request';

export const pricedLineSchema = z.object({
  itemId: itemIdField,
  inStock: z.boolean(),
  unitPriceDop: dopField(0.01).nullable().default(null),
  offeredQuantity: quantityField.nullable().default(null),
  brand: textField(LIMITS.brandLength).nullable().default(null),
  substitute: z.boolean().default(false),
  condition: z.enum(PART_CONDITIONS).nullable().default(null),
});
export type PricedLine = z.infer<typeof pricedLineSchema>;

const labourTaskSchema = z.object({
  name: textField(LIMITS.nameLength, 1),
  amountDop: dopField(0.01),
});
export type LabourTask = z.infer<typeof labourTaskSchema>;

const anyZoneInstant = z.iso
  .datetime({ offset: true, abort: true })
  .refine(text => /^2[01]/.test(text), { error: 'invalid', abort: true })
  .overwrite(text => new Date(text).toISOString());
const lengthMs = (span: { startsAt: string; endsAt: string }) =>
  Date.parse(span.endsAt) - Date.parse(span.startsAt);

export const visitWindowSchema = z
  .object({ startsAt: anyZoneInstant, endsAt: anyZoneInstant })
  .refine(span => lengthMs(span) > 0, {
    path: ['endsAt'],
    error: 'ends_before_start',
  })
  .refine(span => lengthMs(span) <= LIMITS.visitHours * HOUR_MS, {
    path: ['endsAt'],
    error: 'window_too_long',
  });
export type VisitWindow = z.infer<typeof visitWindowSchema>;

export const visitOfferSchema = z.object({
  place: z.enum(['customer', 'shop']).default('customer'),
  windows: z.array(visitWindowSchema).max(LIMITS.visitWindows).default([]),
  feeCredited: z.boolean().default(false),
});
export type VisitOffer = z.infer<typeof visitOfferSchema>;

/** Parts and labour: what a quote and an extra have in common. */
export const workSchema = z.object({
  addedItems: z.array(listItemSchema).max(LIMITS.addedItems),
  lines: z.array(pricedLineSchema).max(LIMITS.requestItems + LIMITS.addedItems),
  labourTasks: z.array(labourTaskSchema).max(LIMITS.labourTasks),
  labourDop: dopField().nullable(),
  estDays: z.int().min(0).max(LIMITS.maxEstimatedDays).nullable(),
});
export type Work = z.infer<typeof workSchema>;
export type WorkInput = Partial<Work>;

export const offerSchema = workSchema.extend({
  visitFeeDop: dopField().nullable(),
  deliveryFeeDop: dopField().nullable(),
  note: textField(LIMITS.noteLength),
  fulfilment: setOf(z.enum(FULFILMENTS), 1),
  basis: z.enum(['firm', 'diagnosis']),
  warrantyDays: z.int().min(0).max(LIMITS.maxWarrantyDays).nullable(),
  visit: visitOfferSchema.nullable(),
});
export type Offer = z.infer<typeof offerSchema>;
export type OfferInput = Partial<Offer>;

const quoteInputSchema = offerSchema
  .extend({ validityDays: z.int().min(1).max(LIMITS.maxValidityDays) })
  .partial();

export const newQuoteSchema = quoteInputSchema.extend({ requestId: idField });
export type NewQuote = z.infer<typeof newQuoteSchema>;

export const versionField = z.int32().min(1);

export const quoteEditSchema = quoteInputSchema.extend({
  version: versionField,
});
export type QuoteEdit = z.infer<typeof quoteEditSchema>;

export const newExtraSchema = workSchema
  .partial()
  .extend({ title: textField(LIMITS.nameLength, 1) });
export type NewExtra = z.infer<typeof newExtraSchema>;

export const coverageSchema = z.object({
  priced: z.int().describe('Lines with a price, short ones included'),
  short: z.int(),
  total: z.int(),
});
export type Coverage = z.infer<typeof coverageSchema>;
