import { searchFor, type ListItem } from '@cotiza/domain';
import { useCallback, useMemo, useState } from 'react';
import { useEditor } from '../../context/EditorContext';
import { readDraft } from '../../utils/drafts/reading';

/** The rows that a search and "unanswered only" leave. */
export function useNarrowing(items: ListItem[]) {
  const { peek, request } = useEditor();
  const [search, setSearch] = useState('');
  // Fixed when switched on, so that a row does not vanish at its first digit.
  const [wanted, setWanted] = useState<Set<string> | null>(null);
  const shown = useMemo(() => {
    const matches = searchFor(search);
    return items.filter(
      item =>
        (wanted?.has(item.id) ?? true) && (search === '' || matches(item.name)),
    );
  }, [items, search, wanted]);

  function toggleUnanswered() {
    const { unanswered, misread } = readDraft(peek(), request);
    setWanted(wanted ? null : new Set([...unanswered, ...misread]));
  }

  const showAll = useCallback(() => {
    setSearch('');
    setWanted(null);
  }, []);

  return {
    shown,
    search,
    setSearch,
    isUnansweredOnly: wanted !== null,
    toggleUnanswered,
    showAll,
  };
}
