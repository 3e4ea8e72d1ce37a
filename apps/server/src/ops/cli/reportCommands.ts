import {
  formatDop,
  type ProblemReport,
  type ProviderQuote,
} from '@cotiza/domain';
import { REPORT_OUTCOMES, REPORT_STATES } from '@cotiza/domain/schemas';
import { Argument, type Command } from 'commander';
import { amountArgument, idArgument } from './arguments';
import { OpsError } from './client';
import { listing, type Desk } from './desk';
import { dominicanTime, tableOf, type Columns } from './output';

const REPORT_COLUMNS: Columns<ProblemReport> = {
  Report: row => [
    row.id,
    dominicanTime(row.createdAt),
    row.requestTitle,
    `job ${row.quoteId}`,
    `by ${row.providerId}`,
  ],
  Problem: row => [row.reason, row.text, row.photoUrl],
  Status: row => [
    row.status,
    row.outcome,
    row.refundDop > 0 ? `${formatDop(row.refundDop)} refunded` : null,
    row.note,
  ],
};

export function addReportCommands(program: Command, desk: Desk) {
  const { call, print } = desk;
  const show = (report: ProblemReport) =>
    print(tableOf([report], REPORT_COLUMNS));

  listing(
    program
      .command('reports')
      .description("list providers' problem reports")
      .option(
        '--status <list>',
        `any of ${REPORT_STATES.join(',')}`,
        'open,reviewing',
      ),
    desk,
    '/ops/reports',
    REPORT_COLUMNS,
  );

  program
    .command('review')
    .description('mark a report as being looked into')
    .argument('<report>', 'its id', idArgument)
    .action(async (id: string) =>
      show(await call(`POST /ops/reports/${id}/review`)),
    );

  program
    .command('resolve')
    .description('close a report: the job resumes, or is voided and refunded')
    .argument('<report>', 'its id', idArgument)
    .addArgument(
      new Argument('<outcome>', 'what becomes of the job').choices(
        REPORT_OUTCOMES,
      ),
    )
    .requiredOption('--note <text>', 'the answer that the provider reads')
    .option(
      '--refund <pesos>',
      'with resume: commission to give back',
      amountArgument,
    )
    .action(
      async (
        id: string,
        outcome: string,
        { note, refund }: { note: string; refund?: number },
      ) => {
        if (outcome === 'void' && refund !== undefined)
          throw new OpsError(
            'Voiding refunds all of the commission, so it takes no --refund.',
          );
        show(
          await call(`POST /ops/reports/${id}/resolve`, {
            outcome,
            note,
            refundDop: refund,
          }),
        );
      },
    );

  program
    .command('void')
    .description('void an accepted or completed job that has no open report')
    .argument('<quote>', 'its id', idArgument)
    .requiredOption('--note <text>', 'why, for the audit log')
    .action(async (id: string, { note }: { note: string }) => {
      const { refundedDop } = await call<ProviderQuote>(
        `POST /ops/quotes/${id}/void`,
        { note },
      );
      print(`Voided. Commission refunded in all: ${formatDop(refundedDop)}.`);
    });
}
