import { formatDop, type CommissionTerms } from '@cotiza/domain';
import type { Command } from 'commander';
import type { AuditEntry, LateCancellation, Reconciliation } from '../schemas';
import { amountArgument, percentArgument } from './arguments';
import { OpsError } from './client';
import { listing, type Desk } from './desk';
import { dominicanTime, tableOf } from './output';

export function addMoneyCommands(program: Command, desk: Desk) {
  const { call, print } = desk;

  program
    .command('commission')
    .description(
      'show the commission, or set it for quotes sent or edited from now on',
    )
    .option('--rate <percent>', 'such as 5 or 4.5%', percentArgument)
    .option('--minimum <pesos>', 'such as 50', amountArgument)
    .action(async ({ rate, minimum }: { rate?: number; minimum?: number }) => {
      const terms = await ((rate ?? minimum) === undefined
        ? call<CommissionTerms>('GET /settings')
        : call<CommissionTerms>('PATCH /ops/settings', {
            commissionPercent: rate,
            minCommissionDop: minimum,
          }));
      print(
        `The commission is ${terms.commissionPercent}%, with a minimum of ${formatDop(terms.minCommissionDop)}.`,
      );
    });

  program
    .command('reconcile')
    .description('check the books; exits with 1 if they are wrong')
    .action(async () => {
      const { ok, problems } = await call<Reconciliation>(
        'GET /ops/reconciliation',
      );
      if (ok) return print('The books are in order.');
      print(
        tableOf(problems, { Problem: row => row.problem, Id: row => row.id }),
      );
      throw new OpsError(`Problems in the books: ${problems.length}.`);
    });

  listing<LateCancellation>(
    program
      .command('late-cancellations')
      .description('list jobs cancelled after work may have begun'),
    desk,
    '/ops/late-cancellations',
    {
      Provider: row => [row.businessName, row.providerId],
      'In all': row => row.providerCount,
      Job: row => [row.requestTitle, row.quoteId],
      Cancelled: row => [dominicanTime(row.cancelledAt), row.reason],
      Refunded: row => formatDop(row.refundedDop),
    },
  );

  listing<AuditEntry>(
    program.command('audit').description('list the changes made by operations'),
    desk,
    '/ops/audit',
    {
      When: row => dominicanTime(row.createdAt),
      Action: row => row.action,
      Details: row =>
        Object.entries(row.details ?? {}).map(
          ([name, value]) => `${name}: ${String(value)}`,
        ),
    },
  );
}
