import * as z from 'zod';
import { BADGES, EVENT_TYPES, REQUEST_KINDS, SPECIALTIES } from '../catalog';
import { LIMITS, POLICY } from '../limits';
import {
  countryPointFields,
  idField,
  instantField,
  pageOf,
  phoneField,
  setOf,
  textField,
} from './fields';

export const businessSchema = z.object({
  businessName: textField(LIMITS.businessNameLength, 2),
  category: z.enum(REQUEST_KINDS),
  specialties: setOf(z.enum(SPECIALTIES)),
  ...countryPointFields,
});
export type Business = z.infer<typeof businessSchema>;

export const newBusinessSchema = businessSchema.extend({
  referralCode: textField(40)
    .overwrite(code => code.replace(/[\s-]/g, '').toUpperCase())
    .nullish(),
});
export type NewBusiness = z.infer<typeof newBusinessSchema>;

export const codeRequestSchema = z.object({ phone: phoneField });

export const codeSentSchema = z.object({
  phone: z.string(),
  resendAfterSeconds: z.int(),
});
export type CodeSent = z.infer<typeof codeSentSchema>;

export const verificationSchema = codeRequestSchema.extend({
  code: z
    .string()
    .max(20)
    .overwrite(code => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${POLICY.codeLength}}$`)),
  business: newBusinessSchema.optional(),
  requestId: idField.optional(),
});
export type Verification = z.infer<typeof verificationSchema>;

const alertsSchema = z.object({
  notifyNewRequests: z.boolean(),
  notifyRadiusKm: z.int().min(LIMITS.minRadiusKm).max(LIMITS.maxRadiusKm),
});

export const profileChangesSchema = businessSchema
  .extend(alertsSchema.shape)
  .partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const providerSchema = businessSchema
  .extend({
    ...alertsSchema.shape,
    id: idField,
    authUid: idField,
    areaLabel: z.string(),
    phone: z.string(),
    phoneVerified: z.boolean(),
    ratingAvg: z.number(),
    ratingCount: z.int(),
    badges: z.array(z.enum(BADGES)),
    referralCode: z.string(),
    referredBy: idField.nullable(),
    balanceDop: z.number(),
    pushToken: z.null().describe('No push vendor is used'),
    freeSendRequestId: idField
      .nullable()
      .describe('The request whose quote may skip the balance check, once'),
    createdAt: instantField,
    deletionRequestedAt: instantField.nullable(),
  })
  .meta({ id: 'Provider' });
export type ProviderProfile = z.infer<typeof providerSchema>;

export const signedInSchema = z.object({
  token: z.string(),
  provider: providerSchema,
});
export type SignedIn = z.infer<typeof signedInSchema>;

export const invitationSchema = z.object({
  code: z.string(),
  shareText: z.string(),
  creditDop: z.number(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const referralSchema = z.object({
  id: idField,
  referrerId: idField,
  inviteeId: idField,
  businessName: z.string(),
  status: z.enum(['signed_up', 'qualified']),
  creditDop: z.number(),
  createdAt: instantField,
});
export type Referral = z.infer<typeof referralSchema>;

const noticeSchema = z.object({
  id: z.string(),
  type: z.enum(EVENT_TYPES),
  requestId: idField,
  quoteId: idField,
  requestTitle: z.string(),
  read: z.boolean(),
  createdAt: instantField,
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticePageSchema = pageOf(noticeSchema).extend({
  unreadCount: z.int(),
  newRequestCount: z
    .int()
    .describe(
      `Matching requests posted since the last full read, up to ${LIMITS.pageSize}`,
    ),
});
export type NoticePage = z.infer<typeof noticePageSchema>;

export const noticesReadSchema = z.object({
  quoteId: idField.optional().describe('Only the notices about this quote'),
  upToId: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional()
    .describe('Leaves newer notices unread'),
});
export type NoticesRead = z.infer<typeof noticesReadSchema>;

export const deletionSchema = z.object({
  balanceDop: z.number(),
  sentQuotes: z.int(),
  liveJobs: z.int(),
  purgeAt: instantField,
});
export type DeletionSummary = z.infer<typeof deletionSchema>;
