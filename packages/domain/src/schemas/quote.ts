import * as z from 'zod';
import {
  BADGES,
  CLOSED_REASONS,
  CUSTOMER_BADGES,
  EVENT_TYPES,
  FULFILMENTS,
  PART_CONDITIONS,
} from '../catalog';
import { ACTORS, EXTRA_STATES, QUOTE_STATES, VISIT_STATES } from '../lifecycle';
import { LIMITS } from '../limits';
import {
  commaList,
  dayField,
  idField,
  instantField,
  pageQuery,
  pageSizeField,
  photoUrlField,
  setOf,
  textField,
} from './fields';
import {
  coverageSchema,
  offerSchema,
  versionField,
  visitOfferSchema,
  workSchema,
} from './offer';
import { reportSchema } from './report';
import { contactSchema, postedRequestSchema, vehicleSchema } from './request';

const visitSchema = visitOfferSchema.extend({
  status: z.enum(VISIT_STATES),
  startsAt: instantField.nullable(),
  endsAt: instantField.nullable(),
  findings: z.string().nullable(),
  photos: z.array(z.string()),
});
export type SiteVisit = z.infer<typeof visitSchema>;

export const findingsSchema = z.object({
  findings: textField(LIMITS.longTextLength, 1),
  photos: z.array(photoUrlField).max(LIMITS.photos).default([]),
});
export type Findings = z.infer<typeof findingsSchema>;

export const extraWorkSchema = workSchema
  .extend({
    id: idField,
    quoteId: idField,
    title: z.string(),
    status: z.enum(EXTRA_STATES),
    totalDop: z.number(),
    partial: z.boolean(),
    createdAt: instantField,
    expiresAt: instantField,
    decidedAt: instantField.nullable(),
  })
  .meta({ id: 'Extra' });
export type ExtraWork = z.infer<typeof extraWorkSchema>;

const timelineEntrySchema = z.object({
  type: z.enum(EVENT_TYPES),
  actor: z.enum(ACTORS),
  extraId: idField.nullable(),
  createdAt: instantField,
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

export const reviewSchema = z.object({
  id: idField,
  quoteId: idField,
  providerId: idField,
  stars: z.int(),
  text: z.string(),
  badges: z.array(z.enum(CUSTOMER_BADGES)),
  createdAt: instantField,
});
export type Review = z.infer<typeof reviewSchema>;

const sharedQuoteSchema = offerSchema.extend({
  id: idField,
  requestId: idField,
  providerId: idField,
  version: z.int(),
  status: z.enum(QUOTE_STATES),
  closedReason: z.enum(CLOSED_REASONS).nullable(),
  validUntil: dayField,
  totalDop: z.number(),
  jobTotalDop: z
    .number()
    .describe('The quote and its approved extras, less a credited visit fee'),
  partial: z.boolean(),
  coverage: coverageSchema,
  chosenFulfilment: z.enum(FULFILMENTS).nullable(),
  visit: visitSchema.nullable(),
  extras: z.array(extraWorkSchema),
  timeline: z.array(timelineEntrySchema),
  warrantyUntil: dayField.nullable(),
  sentAt: instantField,
  acceptedAt: instantField.nullable(),
  completedAt: instantField.nullable(),
  confirmedAt: instantField.nullable(),
});
export type SharedQuote = z.infer<typeof sharedQuoteSchema>;

export const providerQuoteSchema = sharedQuoteSchema
  .extend({
    request: postedRequestSchema,
    commissionPercent: z.number(),
    minCommissionDop: z.number(),
    commissionDop: z
      .number()
      .nullable()
      .describe('All that was charged; null until acceptance'),
    refundedDop: z.number(),
    customerContact: contactSchema.nullable(),
    loss: z
      .object({
        rank: z.int().describe('1 is the lowest total'),
        of: z.int(),
        winnerComplete: z.boolean(),
      })
      .nullable(),
    report: reportSchema.nullable().describe('The latest one'),
    review: reviewSchema.nullable(),
  })
  .meta({ id: 'Quote' });
export type ProviderQuote = z.infer<typeof providerQuoteSchema>;

export const customerQuoteSchema = sharedQuoteSchema
  .extend({
    provider: z.object({
      businessName: z.string(),
      ratingAvg: z.number(),
      ratingCount: z.int(),
      badges: z.array(z.enum(BADGES)),
      phone: z.string().optional(),
      lat: z.number().optional(),
      lng: z.number().optional(),
    }),
  })
  .meta({ id: 'CustomerQuote' });
export type CustomerQuote = z.infer<typeof customerQuoteSchema>;

export const quoteListQuerySchema = pageQuery.extend({
  status: commaList(z.enum(QUOTE_STATES)),
  requestId: idField.or(z.literal('')).optional(),
  visit: z
    .enum(['scheduled'])
    .optional()
    .describe('Only jobs whose visit is still to happen'),
  kind: z.enum(['work']).optional().describe('Only repair and service quotes'),
});
export type QuoteListQuery = z.output<typeof quoteListQuerySchema>;

export const acceptanceSchema = z.object({
  version: versionField,
  fulfilment: z.enum(FULFILMENTS).optional(),
  windowIndex: z
    .int()
    .min(0)
    .max(LIMITS.visitWindows - 1)
    .optional(),
});
export type Acceptance = z.infer<typeof acceptanceSchema>;

export const confirmationSchema = z
  .object({
    stars: z.int().min(1).max(5).optional(),
    text: textField(LIMITS.noteLength).default(''),
    badges: setOf(z.enum(CUSTOMER_BADGES)).default([]),
  })
  .refine(
    ({ stars, text, badges }) =>
      stars !== undefined || (text === '' && badges.length === 0),
    { path: ['stars'], error: 'required' },
  );
export type Confirmation = z.infer<typeof confirmationSchema>;

export const priceBookQuerySchema = pageQuery.extend({
  limit: pageSizeField(LIMITS.priceBookPageSize),
});

export const rememberedPriceSchema = z.object({
  key: z.string().describe('Equal for items that share a price'),
  name: z.string(),
  unit: z.string(),
  vehicle: vehicleSchema.nullable(),
  unitPriceDop: z.number(),
  brand: z.string().nullable(),
  substitute: z.boolean(),
  condition: z.enum(PART_CONDITIONS).nullable(),
  pricedAt: instantField,
});
export type RememberedPrice = z.infer<typeof rememberedPriceSchema>;
