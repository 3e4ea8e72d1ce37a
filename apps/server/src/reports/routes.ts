import {
  commaList,
  newReportSchema,
  operationsNoteSchema,
  pageOf,
  pageQuery,
  providerQuoteSchema,
  REPORT_STATES,
  reportSchema,
  resolutionSchema,
} from '@cotiza/domain/schemas';
import { eq, inArray } from 'drizzle-orm';
import * as z from 'zod';
import type { Api } from '../http/api';
import { showToProvider } from '../quotes/reading';
import { listReports } from './reading';
import {
  fileReport,
  resolveReport,
  reviewReport,
  voidUnreportedJob,
} from './reports';
import { reports } from './tables';

const byStatus = pageQuery.extend({ status: commaList(z.enum(REPORT_STATES)) });

export function reportRoutes({ provider, operations, services: { db } }: Api) {
  const returns = reportSchema;

  provider(
    'POST /reports',
    {
      summary: 'Report a problem with a job',
      body: newReportSchema,
      returns,
      creates: true,
    },
    ({ providerId, body, change }) =>
      change(tx => fileReport(tx, providerId, body)),
  );

  provider(
    'GET /reports',
    {
      summary: 'Your reports, newest first',
      query: pageQuery,
      returns: pageOf(returns),
    },
    ({ providerId, query }) =>
      listReports(db, eq(reports.providerId, providerId), query),
  );

  operations(
    'GET /ops/reports',
    {
      summary: 'All reports, newest first',
      query: byStatus,
      returns: pageOf(returns),
    },
    ({ query }) =>
      listReports(
        db,
        query.status.length > 0
          ? inArray(reports.status, query.status)
          : undefined,
        query,
      ),
  );

  operations(
    'POST /ops/reports/:id/review',
    { summary: 'Take up a report', returns },
    ({ params, change }) => change(tx => reviewReport(tx, params.id)),
  );

  operations(
    'POST /ops/reports/:id/resolve',
    {
      summary: 'Resume or void the reported job',
      body: resolutionSchema,
      returns,
    },
    ({ params, body, change }) =>
      change(tx => resolveReport(tx, params.id, body)),
  );

  operations(
    'POST /ops/quotes/:id/void',
    {
      summary: 'Void a job that has no report',
      body: operationsNoteSchema,
      returns: providerQuoteSchema,
    },
    ({ params, change }) =>
      change(async tx => {
        await voidUnreportedJob(tx, params.id);
        return showToProvider(tx, params.id);
      }),
  );
}
