import type { Config } from './config';
import type { Database } from './db/database';
import type { Clock } from './gateways/clock';
import type { PaymentGateway } from './gateways/payments';
import type { SmsGateway } from './gateways/sms';
import type { Announcement, Announcer } from './realtime/announcements';
import type { FeedIndex } from './requests/feedIndex';

/** What use cases run on. main.ts chooses the versions. */
export interface Services {
  config: Config;
  db: Database;
  clock: Clock;
  sms: SmsGateway;
  payments: PaymentGateway;
  announcer: Announcer;
  feed: FeedIndex;
}

/** One database transaction. The embedded database hangs on any query made outside an open one. */
export interface Tx {
  db: Database;
  now: Date;
  /** Held back until the commit, and dropped on a rollback. */
  announce(announcement: Announcement): void;
}

export async function transact<Result>(
  services: Services,
  work: (tx: Tx) => Promise<Result>,
) {
  const announcements: Announcement[] = [];
  const result = await services.db.transaction(db =>
    work({
      db,
      now: services.clock.now(),
      announce: announcement => announcements.push(announcement),
    }),
  );
  services.feed.noteCommit();
  if (announcements.length > 0)
    services.announcer.emit('committed', announcements);
  return result;
}

/** For answers built from several queries, which must all see the same moment. */
export const readTogether = <Result>(
  services: Services,
  read: (db: Database) => Promise<Result>,
) =>
  services.db.transaction(read, {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
