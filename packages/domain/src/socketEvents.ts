import type { EventType } from './catalog';
import type { QuoteState } from './lifecycle';

export interface QuoteHint {
  requestId: string;
  quoteId: string;
  status: QuoteState;
  event: EventType;
  /** False for what the provider did themselves, perhaps on another phone. */
  notable: boolean;
}

/** What the server tells a signed-in phone. Each is a hint to refetch and carries no contact. */
export interface SocketEvents {
  'request:new': (hint: { requestId: string; status: 'open' }) => void;
  'quote:accepted': (hint: QuoteHint) => void;
  'quote:status': (hint: QuoteHint) => void;
  'wallet:updated': (hint: {
    transactionId: string;
    status: 'pending' | 'succeeded' | 'failed';
  }) => void;
}
