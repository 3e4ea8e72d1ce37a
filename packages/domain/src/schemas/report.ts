import * as z from 'zod';
import { REPORT_REASONS } from '../catalog';
import { LIMITS } from '../limits';
import {
  dopField,
  idField,
  instantField,
  photoUrlField,
  textField,
} from './fields';

export const newReportSchema = z
  .object({
    quoteId: idField,
    reason: z.enum(REPORT_REASONS),
    text: textField(LIMITS.longTextLength).default(''),
    photoUrl: photoUrlField.nullable().default(null),
  })
  .refine(report => report.reason !== 'other' || report.text !== '', {
    path: ['text'],
    error: 'required',
  });
export type NewReport = z.infer<typeof newReportSchema>;

export const REPORT_STATES = ['open', 'reviewing', 'resolved'] as const;
export const REPORT_OUTCOMES = ['resume', 'void'] as const;

export const reportSchema = z
  .object({
    id: idField,
    quoteId: idField,
    providerId: idField,
    requestTitle: z.string(),
    reason: z.enum(REPORT_REASONS),
    text: z.string(),
    photoUrl: z.string().nullable(),
    status: z.enum(REPORT_STATES),
    outcome: z.enum(REPORT_OUTCOMES).nullable(),
    refundDop: z.number(),
    note: z.string().nullable().describe('What operations answered'),
    createdAt: instantField,
    resolvedAt: instantField.nullable(),
  })
  .meta({ id: 'ProblemReport' });
export type ProblemReport = z.infer<typeof reportSchema>;

export const operationsNoteSchema = z.object({
  note: textField(LIMITS.noteLength, 1),
});

export const resolutionSchema = operationsNoteSchema.extend({
  outcome: z.enum(REPORT_OUTCOMES),
  refundDop: dopField()
    .optional()
    .describe('With resume. Voiding refunds all that is left.'),
});
export type Resolution = z.infer<typeof resolutionSchema>;
