import type { EventEmitter } from 'node:events';
import type {
  FeedFilter,
  PostedRequest,
  QuoteHint,
  WalletTx,
} from '@cotiza/domain';

/** Something that was committed, on this server or another. */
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

export type Announcer = EventEmitter<{
  committed: [Announcement[], from?: 'relayed'];
  /** This server hears the others again, and may have missed some of what they announced. */
  gap: [];
}>;
