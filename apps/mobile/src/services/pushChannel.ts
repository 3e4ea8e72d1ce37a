import type { EventType, QuoteHint } from '@cotiza/domain';
import type { AppSocket } from './socket';

export type PushMessage =
  | { about: 'request'; requestId: string }
  | { about: 'quote'; quoteId: string; event: EventType };

/** What a push vendor would stand behind. */
export interface PushChannel {
  register(): Promise<string>;
  /** Gives the function that removes the handler. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  unregister(): Promise<void>;
}

/** Turns socket events into messages, so it speaks only while the app is open. */
export function localPushChannel(socket: AppSocket): PushChannel {
  const handlers = new Set<(message: PushMessage) => void>();
  const deliver = (message: PushMessage) =>
    handlers.forEach(handler => handler(message));
  const onRequest = ({ requestId }: { requestId: string }) =>
    deliver({ about: 'request', requestId });
  const onQuote = ({ quoteId, event, notable }: QuoteHint) =>
    notable && deliver({ about: 'quote', quoteId, event });

  return {
    register() {
      socket.on('request:new', onRequest).on('quote:status', onQuote);
      return Promise.resolve('local');
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    unregister() {
      socket.off('request:new', onRequest).off('quote:status', onQuote);
      return Promise.resolve();
    },
  };
}
