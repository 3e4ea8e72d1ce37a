import {
  BADGES,
  formatDop,
  formatPhone,
  type ProviderProfile,
} from '@cotiza/domain';
import { Argument, type Command } from 'commander';
import type { UnsettledDeletion } from '../schemas';
import { amountArgument, idArgument } from './arguments';
import { listing, type Desk } from './desk';
import { dominicanTime, tableOf, type Columns } from './output';

const PROVIDER_COLUMNS: Columns<ProviderProfile> = {
  Provider: row => [
    row.businessName,
    row.id,
    row.deletionRequestedAt && '(deleted)',
  ],
  Contact: row => [formatPhone(row.phone), row.areaLabel],
  Balance: row => formatDop(row.balanceDop),
  Rating: row =>
    row.ratingCount > 0 ? `${row.ratingAvg} (${row.ratingCount})` : null,
  Badges: row => row.badges,
};

export function addProviderCommands(program: Command, desk: Desk) {
  listing(
    program
      .command('providers')
      .description('find providers')
      .argument('[search...]', 'an id, a phone number or part of a name'),
    desk,
    '/ops/providers',
    PROVIDER_COLUMNS,
  );

  listing(
    program
      .command('debtors')
      .description('list negative balances, largest debt first'),
    desk,
    '/ops/debtors',
    PROVIDER_COLUMNS,
  );

  for (const [verb, method] of [
    ['grant', 'PUT'],
    ['remove', 'DELETE'],
  ])
    program
      .command(`${verb}-badge`)
      .description(`${verb} a badge, whatever customers vote`)
      .argument('<provider>', 'its id', idArgument)
      .addArgument(new Argument('<badge>', 'its name').choices(BADGES))
      .action(async (id: string, badge: string) => {
        const provider = await desk.call<ProviderProfile>(
          `${method} /ops/providers/${id}/badges/${badge}`,
        );
        desk.print(tableOf([provider], PROVIDER_COLUMNS));
      });

  listing<UnsettledDeletion>(
    program
      .command('deletions')
      .description('list deleted accounts with live jobs or unspent money'),
    desk,
    '/ops/deletions',
    {
      Provider: row => [
        row.businessName,
        row.providerId,
        formatPhone(row.phone),
      ],
      Balance: row => formatDop(row.balanceDop),
      'Live jobs': row => row.liveQuoteIds,
      Purge: row => dominicanTime(row.purgeAt),
    },
  );

  program
    .command('repaid')
    .description("record that a deleted account's balance was paid back")
    .argument('<provider>', 'its id', idArgument)
    .argument('<pesos>', 'the whole balance', amountArgument)
    .requiredOption('--reference <text>', "the bank's or the card gateway's")
    .action(async (id: string, amountDop: number, options: object) => {
      await desk.call(`POST /ops/providers/${id}/repay`, {
        amountDop,
        ...options,
      });
      desk.print(`Recorded as repaid: ${formatDop(amountDop)}.`);
    });
}
