import { DEFAULTS, LIMITS, type Page } from '@cotiza/domain';
import type { Command } from 'commander';
import { tableOf, type Columns } from './output';

/** What commands work with. */
export interface Desk {
  call: <Answer>(
    route: `${string} /${string}`,
    body?: object,
  ) => Promise<Answer>;
  print: (text: string) => void;
}

/** Makes a command list a page of a route. Its options become the query, and its arguments the search. */
export function listing<Row>(
  command: Command,
  { call, print }: Desk,
  path: `/${string}`,
  columns: Columns<Row>,
) {
  command
    .option(
      '--limit <rows>',
      `rows on a page, up to ${LIMITS.pageSize}`,
      String(DEFAULTS.pageSize),
    )
    .option('--cursor <cursor>', 'where the last page ended')
    .action(async () => {
      const query = new URLSearchParams(command.opts<Record<string, string>>());
      if (command.args.length > 0) query.set('search', command.args.join(' '));
      const { items, nextCursor } = await call<Page<Row>>(
        `GET ${path}?${query.toString()}`,
      );
      print(tableOf(items, columns));
      if (nextCursor) print(`For more, add --cursor ${nextCursor}`);
    });
}
