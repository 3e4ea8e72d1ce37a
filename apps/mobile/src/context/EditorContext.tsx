import type { PostedRequest } from '@cotiza/domain';
import { createContext, use, useMemo, useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { usePriceLookup } from '../hooks/usePriceBook';
import { useNow } from '../hooks/useSettings';
import { usePhoneState, usePhoneStore } from '../store';
import { draftEdited } from '../store/drafts';
import { BoxFocus } from '../utils/drafts/BoxFocus';
import type { PriceLookup } from '../utils/drafts/checks';
import type { Draft } from '../utils/drafts/draft';

interface Editor {
  draftId: string;
  request: PostedRequest;
  now: Date;
  priceOf: PriceLookup;
  focus: BoxFocus;
  /** The draft this instant, for handlers. To draw from it, use `useDraft`. */
  peek: () => Draft;
  edit: (changes: Partial<Draft>) => void;
}

const EditorContext = createContext<Editor | null>(null);

/** Holds nothing that a keystroke changes. Each part of the editor subscribes to its own piece of the draft. */
export function EditorProvider({
  draftId,
  request,
  children,
}: Pick<Editor, 'draftId' | 'request'> & { children: ReactNode }) {
  const store = usePhoneStore();
  const now = useNow();
  const priceOf = usePriceLookup(request.vehicle);
  const [focus] = useState(() => new BoxFocus());
  // A sent draft leaves the store a moment before its screen does.
  const [opened] = useState(() => store.getState().drafts[draftId] as Draft);

  const editor = useMemo(
    (): Editor => ({
      draftId,
      request,
      now,
      priceOf,
      focus,
      peek: () => store.getState().drafts[draftId] ?? opened,
      edit: changes =>
        store.dispatch(draftEdited({ id: draftId, changes, at: Date.now() })),
    }),
    [draftId, request, now, priceOf, focus, store, opened],
  );
  return <EditorContext value={editor}>{children}</EditorContext>;
}

export function useEditor() {
  const editor = use(EditorContext);
  if (!editor) throw new Error('useEditor needs an EditorProvider');
  return editor;
}

/** Redraws only when the piece that is picked changes, field by field. */
export function useDraft<Piece>(pick: (draft: Draft) => Piece) {
  const { peek } = useEditor();
  return usePhoneState(() => pick(peek()), shallowEqual);
}
