import type { ProviderQuote } from '@cotiza/domain';
import { useEffect, useMemo } from 'react';
import { needsPicking } from '../utils/jobs/standing';
import { toggled } from '../utils/lists';
import { useNote } from './useNote';

/** The items ticked off an order's picking list. They are kept on this phone until the order ends. */
export function usePicking(quote: ProviderQuote) {
  const [ids, keep] = useNote<string[]>(`picked:${quote.id}`);
  const hasEnded = quote.acceptedAt !== null && !needsPicking(quote);
  useEffect(() => {
    if (hasEnded) keep(undefined);
  }, [hasEnded, keep]);
  return {
    picked: useMemo(() => new Set(ids), [ids]),
    toggle: (itemId: string) => keep(toggled(ids ?? [], itemId)),
  };
}
