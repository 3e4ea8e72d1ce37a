import type { EventEmitter } from 'node:events';
import type {
  FeedFilter,
  PostedRequest,
  QuoteHint,
  WalletTx,
} from '@cotiza/domain';

/** Something that was committed, for those who listen in this process. */
export type Announcement =
  | { kind: 'requestPosted'; request: PostedRequest }
  | { kind: 'quoteChanged'; providerId: string; hint: QuoteHint }
  | {
      kind: 'walletChanged';
      providerId: string;
      transactionId: string;
      status: WalletTx['status'];
    }
  | { kind: 'alertsChanged'; providerId: string; alerts: FeedFilter | null }
  | { kind: 'sessionEnded'; tokenHash: string };

export type Announcer = EventEmitter<{ announcement: [Announcement] }>;
