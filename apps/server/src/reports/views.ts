import { maskContacts, toDop, type ProblemReport } from '@cotiza/domain';
import type { ReportRow } from './tables';

export const reportView = (
  report: ReportRow,
  requestTitle: string,
): ProblemReport => ({
  id: report.id,
  quoteId: report.quoteId,
  providerId: report.providerId,
  requestTitle: maskContacts(requestTitle),
  reason: report.reason,
  text: report.text,
  photoUrl: report.photoUrl,
  status: report.status,
  outcome: report.outcome,
  refundDop: toDop(report.refund),
  note: report.note,
  createdAt: report.createdAt.toISOString(),
  resolvedAt: report.resolvedAt?.toISOString() ?? null,
});
