import type { PostedRequest, ProviderQuote } from '@cotiza/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '../context/SessionContext';
import { quotesApi } from '../services/api/quotesApi';
import { newId } from '../services/ids';
import { keys, refresh } from '../services/queryCache';
import { usePhoneStore, type PhoneStore } from '../store';
import { sendTracked } from '../store/drafts';
import { hasLanded } from '../utils/drafts/checks';
import type { Draft } from '../utils/drafts/draft';
import { readDraft } from '../utils/drafts/reading';
import { failedWith, isUnanswered } from '../utils/failures';
import { ACTIVE_STATES, listAsSent } from './useQuotes';

async function deliver(draft: Draft, request: PostedRequest, key: string) {
  const { input } = readDraft(draft, request);
  if (draft.extraFor)
    return (
      await quotesApi.proposeExtra(
        draft.extraFor,
        { ...input, title: draft.title },
        key,
      )
    ).quoteId;
  const offer = { ...input, validityDays: draft.validityDays ?? undefined };
  const quote = draft.replaces
    ? await quotesApi.edit(draft.replaces.quoteId, {
        ...offer,
        version: draft.replaces.version,
      })
    : await quotesApi.send({ ...offer, requestId: request.id }, key);
  await listAsSent(quote);
  return quote.id;
}

/** The provider's live quote on the request: null if there is none, undefined if the server cannot be asked. */
const lookUp = (requestId: string): Promise<ProviderQuote | null | undefined> =>
  quotesApi.list({ requestId, status: ACTIVE_STATES }).then(
    page => page.items[0] ?? null,
    () => undefined,
  );

/** Gives the quote's id. It never sends twice by itself: when in doubt it asks the server what happened. */
async function sendOnce(
  store: PhoneStore,
  draft: Draft,
  request: PostedRequest,
) {
  const { id } = draft;
  const sendKey = draft.sendKey ?? newId();
  store.dispatch(
    sendTracked({ id, sendKey, savedAt: draft.savedAt ?? Date.now() }),
  );
  // A full phone must still be able to send; the server allows one live quote a request anyway.
  await store.save().catch(() => {});
  try {
    return await deliver(draft, request, sendKey);
  } catch (error) {
    const isOutOfStep = failedWith(
      error,
      'already_quoted',
      'version_conflict',
      'quote_expired',
      'wrong_state',
      'not_found',
    );
    const live =
      isUnanswered(error) || isOutOfStep ? await lookUp(request.id) : undefined;
    if (live && hasLanded(draft, request, live)) {
      await listAsSent(live);
      return live.id;
    }
    if (!isUnanswered(error))
      store.dispatch(sendTracked({ id, sendKey: null }));
    // Aims the draft at what is there now, for the user to send again if they choose.
    if (isOutOfStep && live !== undefined && !draft.extraFor) {
      store.dispatch(
        sendTracked({
          id,
          replaces: live && { quoteId: live.id, version: live.version },
        }),
      );
    }
    throw error;
  }
}

export function useSendDraft(
  draftId: string,
  request: PostedRequest,
  onSent: (quoteId: string, draft: Draft) => void,
) {
  const store = usePhoneStore();
  const { isSignedIn } = useSession();
  const refreshAll = () =>
    refresh(
      keys.quotes,
      keys.profile,
      keys.wallet,
      keys.priceBook,
      keys.feed,
      keys.request(request.id),
    );

  // The app may have been killed, or lost its signal, between a send and its answer.
  const settleEarlierSend = useEffectEvent(async () => {
    const draft = store.getState().drafts[draftId];
    const live =
      draft?.sendKey && isSignedIn ? await lookUp(request.id) : undefined;
    if (
      !draft ||
      !live ||
      draft !== store.getState().drafts[draftId] ||
      !hasLanded(draft, request, live)
    )
      return;
    await listAsSent(live);
    refreshAll();
    onSent(live.id, draft);
  });
  useEffect(() => void settleEarlierSend(), []);

  return useMutation({
    mutationFn: (draft: Draft) => sendOnce(store, draft, request),
    onSuccess: (quoteId, draft) => onSent(quoteId, draft),
    onSettled: refreshAll,
  });
}
