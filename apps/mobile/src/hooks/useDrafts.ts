import {
  QUOTE_TABS,
  type PostedRequest,
  type ProviderQuote,
} from '@cotiza/domain';
import { useCallback, useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { usePhoneState, usePhoneStore, type PhoneState } from '../store';
import { draftDropped, draftOpened } from '../store/drafts';
import { draftIdOf, newDraft, type EditorTarget } from '../utils/drafts/draft';
import { useQuoteList } from './useQuotes';

export const savedDrafts = (state: PhoneState) =>
  Object.values(state.drafts).filter(draft => draft.savedAt !== null);

/** Whether each request has a draft on this phone or a quote waiting for an answer. */
export function useRequestProgress() {
  const drafted = usePhoneState(
    state => savedDrafts(state).map(draft => draft.id),
    shallowEqual,
  );
  const sent = useQuoteList({ status: QUOTE_TABS.sent }).items;
  return (requestId: string) => {
    if (sent?.some(quote => quote.requestId === requestId)) return 'quoted';
    return drafted.includes(draftIdOf({ requestId })) ? 'drafted' : undefined;
  };
}

export function useDropDraft() {
  const store = usePhoneStore();
  return useCallback(
    (id: string) => {
      const { [id]: draft, ...others } = store.getState().drafts;
      const isShared = Object.values(others).some(
        other => other.requestId === draft?.requestId,
      );
      store.dispatch(
        draftDropped({
          id,
          requestId: isShared ? undefined : draft?.requestId,
        }),
      );
    },
    [store],
  );
}

/** Resumes the saved draft or starts one, and says when it is ready. One left untouched is dropped on leaving. */
export function useOpenDraft(
  target: EditorTarget,
  request: PostedRequest | undefined,
  quote: ProviderQuote | undefined,
  now: Date,
) {
  const store = usePhoneStore();
  const dropDraft = useDropDraft();
  const id = draftIdOf(target);
  const [isOpen, setOpen] = useState(false);

  useEffect(() => {
    if (isOpen || !request || (target.quoteId && !quote)) return;
    const fresh = newDraft(target, request, quote, now);
    const saved = store.getState().drafts[id];
    // A saved edit keeps the version that it was made from, so that a change on another phone is noticed.
    const keepsTarget =
      !quote || saved?.replaces?.quoteId === fresh.replaces?.quoteId;
    store.dispatch(
      draftOpened({
        request,
        draft: saved?.savedAt
          ? { ...saved, ...(!keepsTarget && { replaces: fresh.replaces }) }
          : fresh,
      }),
    );
    setOpen(true);
  }, [isOpen, id, target, request, quote, now, store]);

  useEffect(
    () => () =>
      void (store.getState().drafts[id]?.savedAt === null && dropDraft(id)),
    [id, store, dropDraft],
  );

  return usePhoneState(state => isOpen && id in state.drafts);
}

/** Whether a write to the phone has failed since this screen opened, as when its storage is full. */
export function useSaveFailed() {
  const { saveFailureListeners } = usePhoneStore();
  const [hasFailed, setFailed] = useState(false);
  useEffect(() => {
    const listener = () => setFailed(true);
    saveFailureListeners.add(listener);
    return () => void saveFailureListeners.delete(listener);
  }, [saveFailureListeners]);
  return hasFailed;
}
