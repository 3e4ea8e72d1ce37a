import { pageOf, pageQuery, providerSchema } from '@cotiza/domain/schemas';
import type { Api } from '../http/api';
import { readTogether } from '../services';
import { readAudit } from './audit';
import { listLateCancellations } from './lateCancellations';
import {
  findProviders,
  listDebtors,
  listUnsettledDeletions,
} from './providerLists';
import { reconcile } from './reconciliation';
import {
  auditEntrySchema,
  lateCancellationSchema,
  providerSearchSchema,
  reconciliationSchema,
  unsettledDeletionSchema,
} from './schemas';

export function opsRoutes({ operations, services }: Api) {
  const { db, clock } = services;

  operations(
    'GET /ops/reconciliation',
    { summary: 'Check the books', returns: reconciliationSchema },
    () => readTogether(services, reconcile),
  );

  operations(
    'GET /ops/providers',
    {
      summary: 'Find providers, by name',
      query: providerSearchSchema,
      returns: pageOf(providerSchema),
    },
    ({ query }) => findProviders(db, query),
  );

  operations(
    'GET /ops/debtors',
    {
      summary: 'Providers with a negative balance, largest debt first',
      query: pageQuery,
      returns: pageOf(providerSchema),
    },
    ({ query }) => listDebtors(db, query),
  );

  operations(
    'GET /ops/late-cancellations',
    {
      summary: 'Jobs cancelled after work may have begun',
      query: pageQuery,
      returns: pageOf(lateCancellationSchema),
    },
    ({ query }) => listLateCancellations(db, query),
  );

  operations(
    'GET /ops/deletions',
    {
      summary: 'Deleted accounts with live jobs or unspent money',
      query: pageQuery,
      returns: pageOf(unsettledDeletionSchema),
    },
    ({ query }) => listUnsettledDeletions(db, query, clock.now()),
  );

  operations(
    'GET /ops/audit',
    {
      summary: 'Every change made by operations, newest first',
      query: pageQuery,
      returns: pageOf(auditEntrySchema),
    },
    ({ query }) => readAudit(db, query),
  );
}
