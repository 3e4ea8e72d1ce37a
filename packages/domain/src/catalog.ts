export const REQUEST_KINDS = [
  'materials',
  'service',
  'parts',
  'repair',
] as const;
export type RequestKind = (typeof REQUEST_KINDS)[number];

/** Work is quoted with labour, added parts and visits; goods only by their list. */
export const isWork = (kind: RequestKind) =>
  kind === 'service' || kind === 'repair';

export const FULFILMENTS = ['delivery', 'pickup', 'onsite'] as const;
export type Fulfilment = (typeof FULFILMENTS)[number];

export const SPECIALTIES_BY_CATEGORY = {
  materials: [
    'construction',
    'plumbing_supplies',
    'electrical_supplies',
    'paint_supplies',
    'lumber',
    'tools',
  ],
  service: [
    'plumbing',
    'electrical',
    'painting',
    'masonry',
    'carpentry',
    'air_conditioning',
  ],
  parts: ['car_parts', 'motorcycle_parts', 'tyres_batteries'],
  repair: [
    'mechanics',
    'brakes_suspension',
    'auto_electrical',
    'auto_ac',
    'bodywork',
    'motorcycle_repair',
  ],
} as const satisfies Record<RequestKind, readonly string[]>;
export const SPECIALTIES = Object.values(SPECIALTIES_BY_CATEGORY).flat();
export type Specialty = (typeof SPECIALTIES)[number];

export const PART_CONDITIONS = ['original', 'aftermarket', 'used'] as const;
export type PartCondition = (typeof PART_CONDITIONS)[number];

export const CUSTOMER_BADGES = [
  'punctual',
  'fair_price',
  'quality_work',
] as const;
export const BADGES = [...CUSTOMER_BADGES, 'verified'] as const;
export type Badge = (typeof BADGES)[number];

export const REPORT_REASONS = [
  'customer_unreachable',
  'wrong_info',
  'payment_issue',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const CLOSED_REASONS = [
  'other_quote_accepted',
  'request_cancelled',
  'voided',
  'expired',
  'withdrawn',
] as const;
export type ClosedReason = (typeof CLOSED_REASONS)[number];

export const EVENT_TYPES = [
  'quote_sent',
  'quote_edited',
  'quote_withdrawn',
  'quote_accepted',
  'quote_lost',
  'quote_expired',
  'quote_cancelled',
  'quote_completed',
  'quote_confirmed',
  'quote_auto_confirmed',
  'quote_disputed',
  'quote_resumed',
  'quote_voided',
  'visit_scheduled',
  'visit_rescheduled',
  'visit_done',
  'visit_no_show',
  'visit_cancelled',
  'extra_proposed',
  'extra_approved',
  'extra_declined',
  'extra_withdrawn',
  'extra_expired',
  'request_cancelled',
  'request_closed',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];
