import { useMutation, useQuery } from '@tanstack/react-query';
import { SESSION_ENDED_AT, useSession } from '../context/SessionContext';
import { accountApi } from '../services/api/accountApi';
import { keepPhotosNamedIn } from '../services/photoFile';
import { keys } from '../services/queryCache';
import { usePhoneDispatch, usePhoneStore } from '../store';
import { allDraftsDropped } from '../store/drafts';
import { notesCleared } from '../store/notes';
import { failedWith, isUnanswered } from '../utils/failures';
import { useDropDraft } from './useDrafts';
import { useNote } from './useNote';

/** A counter's phone passes from hand to hand, so nothing of the account stays on it. */
function useClearPhone() {
  const dispatch = usePhoneDispatch();
  const { end } = useSession();
  return () => {
    dispatch(allDraftsDropped());
    dispatch(notesCleared());
    keepPhotosNamedIn({});
    return end();
  };
}

/**
 * A session that lapses leaves its unsent work for the same account to finish. Another account must
 * not inherit its notes, its top-up under way or its drafts, but keeps the new quotes begun since.
 */
export function useClaimPhone() {
  const store = usePhoneStore();
  const dropDraft = useDropDraft();
  const [ownerId, keepOwner] = useNote<string>('owner');
  const [endedAt = 0] = useNote<number>(SESSION_ENDED_AT);
  // The draft waiting to be sent is still open in the editor.
  return (providerId: string, waitingRequestId: string | undefined) => {
    if (ownerId && ownerId !== providerId) {
      store.dispatch(notesCleared());
      for (const draft of Object.values(store.getState().drafts))
        if (
          (draft.extraFor ||
            draft.replaces ||
            (draft.savedAt ?? 0) <= endedAt) &&
          draft.requestId !== waitingRequestId
        )
          dropDraft(draft.id);
    }
    keepOwner(providerId);
  };
}

export function useSignOut() {
  const clearPhone = useClearPhone();
  return () => {
    // With no signal the token is still erased here, and the server lets it lapse.
    accountApi.signOut().catch(() => {});
    void clearPhone();
  };
}

/** When no reply comes, a session that has ended shows that the deletion got through. */
const deleteAccount = () =>
  accountApi.deleteAccount().catch(async (error: unknown) => {
    const probe =
      isUnanswered(error) &&
      (await accountApi.profile().catch((refusal: unknown) => refusal));
    if (!failedWith(probe, 'unauthorized')) throw error;
  });

export function useAccountDeletion(onDeleted: () => void) {
  const clearPhone = useClearPhone();
  // Never from the phone's copy: the balance and jobs shown must be today's.
  const summary = useQuery({
    queryKey: keys.deletion,
    queryFn: accountApi.deletionSummary,
    persister: undefined,
    gcTime: 0,
  });
  const deleting = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => clearPhone().then(onDeleted),
  });
  return { summary, deleting };
}
