import * as z from 'zod';
import {
  EVENT_TYPES,
  FULFILMENTS,
  isWork,
  REQUEST_KINDS,
  SPECIALTIES,
} from '../catalog';
import type { FeedFilter } from '../feedFilter';
import { DEFAULTS, LIMITS } from '../limits';
import {
  commaList,
  countryPointFields,
  dayField,
  idField,
  instantField,
  itemIdField,
  pageQuery,
  phoneField,
  photoUrlField,
  quantityField,
  setOf,
  textField,
  type PageQuery,
} from './fields';

export const listItemSchema = z.object({
  id: itemIdField,
  name: textField(LIMITS.nameLength, 1),
  quantity: quantityField,
  unit: textField(LIMITS.unitLength, 1),
});
export type ListItem = z.infer<typeof listItemSchema>;

export const vehicleSchema = z.object({
  type: z.enum(['car', 'motorcycle']),
  make: textField(LIMITS.brandLength, 1),
  model: textField(LIMITS.brandLength, 1),
  year: z.int().min(1900).max(2100),
  engine: textField(LIMITS.brandLength).nullable().default(null),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

const contactFields = {
  name: textField(LIMITS.nameLength, 1),
  address: textField(300, 1),
  ...countryPointFields,
};
export const contactSchema = z.object({ ...contactFields, phone: z.string() });
export type Contact = z.infer<typeof contactSchema>;

export const newRequestSchema = z
  .object({
    kind: z.enum(REQUEST_KINDS),
    title: textField(LIMITS.nameLength, 1),
    description: textField(LIMITS.longTextLength).default(''),
    items: z
      .array(listItemSchema.omit({ id: true }))
      .max(LIMITS.requestItems)
      .default([]),
    vehicle: vehicleSchema.nullable().default(null),
    fulfilment: setOf(z.enum(FULFILMENTS), 1),
    siteVisit: z.boolean().default(false),
    specialty: z.enum(SPECIALTIES),
    deadline: dayField.nullable().default(null),
    photos: z.array(photoUrlField).max(LIMITS.photos).default([]),
    contact: z.object({ ...contactFields, phone: phoneField }),
  })
  .refine(request => isWork(request.kind) || request.items.length > 0, {
    path: ['items'],
    error: 'required',
  })
  .refine(request => isWork(request.kind) || !request.siteVisit, {
    path: ['siteVisit'],
    error: 'work_only',
  });
export type NewRequest = z.output<typeof newRequestSchema>;

export const REQUEST_STATES = [
  'open',
  'awarded',
  'closed',
  'cancelled',
] as const;
export type RequestState = (typeof REQUEST_STATES)[number];

export const postedRequestSchema = z
  .object({
    id: idField,
    kind: z.enum(REQUEST_KINDS),
    title: z.string(),
    description: z.string(),
    items: z.array(listItemSchema),
    vehicle: vehicleSchema.nullable(),
    fulfilment: z.array(z.enum(FULFILMENTS)),
    siteVisit: z.boolean(),
    areaLat: z.number(),
    areaLng: z.number(),
    areaLabel: z.string(),
    specialty: z.enum(SPECIALTIES),
    deadline: dayField.nullable(),
    closesOn: dayField.describe(
      'The last day on which it can be quoted or awarded',
    ),
    photos: z.array(z.string()),
    quoteCount: z.int(),
    status: z.enum(REQUEST_STATES),
    createdAt: instantField,
  })
  .meta({ id: 'Request' });
export type PostedRequest = z.infer<typeof postedRequestSchema>;

const degrees = (max: number) =>
  z
    .string()
    .trim()
    .min(1)
    .transform(Number)
    .pipe(z.number().min(-max).max(max));

export const feedQuerySchema = pageQuery.extend({
  lat: degrees(90),
  lng: degrees(180),
  radius: z.coerce
    .number()
    .min(LIMITS.minRadiusKm)
    .max(LIMITS.maxRadiusKm)
    .default(DEFAULTS.radiusKm),
  fulfilment: commaList(z.enum(FULFILMENTS)),
  specialty: commaList(z.enum(SPECIALTIES)),
});
export type FeedQuery = FeedFilter & PageQuery;

export const customerEventSchema = z.object({
  id: z.string(),
  type: z.enum(EVENT_TYPES),
  requestId: idField,
  quoteId: idField.optional(),
  extraId: idField.optional(),
  createdAt: instantField,
});
export type CustomerEvent = z.infer<typeof customerEventSchema>;
