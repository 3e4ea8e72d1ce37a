import { toDop, type ExtraWork } from '@cotiza/domain';
import type { ExtraRow } from './tables';

export const extraView = (extra: ExtraRow): ExtraWork => ({
  id: extra.id,
  quoteId: extra.quoteId,
  title: extra.title,
  status: extra.status,
  ...extra.work,
  totalDop: toDop(extra.total),
  partial: extra.partial,
  createdAt: extra.createdAt.toISOString(),
  expiresAt: extra.expiresAt.toISOString(),
  decidedAt: extra.decidedAt?.toISOString() ?? null,
});
