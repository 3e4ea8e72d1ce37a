import { formatCentavos } from '@cotiza/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { savedDrafts, useDropDraft } from '../../hooks/useDrafts';
import { usePhoneState } from '../../store';
import { writeAge } from '../../utils/dates';
import type { Draft } from '../../utils/drafts/draft';
import { readDraft } from '../../utils/drafts/reading';
import { joinFacts } from '../../utils/wording';
import { DraftRow } from '../dashboard/DraftRow';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Flex';

const kindOf = (draft: Draft) =>
  draft.extraFor ? 'extra' : draft.replaces ? 'edit' : 'quote';

/** This phone's unsent drafts, latest first. */
export function DraftList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // Under the editor it stands still, so that keystrokes there do not redraw it.
  const drafts = usePhoneState(
    savedDrafts,
    (before, after) => !isFocused || shallowEqual(before, after),
  );
  const requests = usePhoneState(state => state.draftRequests);
  const dropDraft = useDropDraft();
  const [doomed, setDoomed] = useState<string | null>(null);

  function discard() {
    if (doomed) dropDraft(doomed);
    setDoomed(null);
  }

  const rows = [...drafts]
    .sort((a, b) => (b.savedAt ?? 0) - (a.savedAt ?? 0))
    .flatMap(draft => {
      const request = requests[draft.requestId];
      if (!request) return [];
      const total = formatCentavos(readDraft(draft, request).totals.total);
      const detail = draft.sendKey
        ? t('myQuotes.draftUnconfirmed')
        : joinFacts(
            t(`myQuotes.draftKind.${kindOf(draft)}`),
            total,
            writeAge(draft.savedAt ?? 0, new Date()),
          );
      const target = draft.extraFor
        ? {
            requestId: request.id,
            quoteId: draft.extraFor,
            purpose: 'extra' as const,
          }
        : { requestId: request.id };
      return [
        <DraftRow
          key={draft.id}
          title={draft.title || request.title}
          detail={detail}
          onOpen={() => navigation.navigate('QuoteEditor', target)}
          onDiscard={() => setDoomed(draft.id)}
        />,
      ];
    });

  return (
    <Column>
      {rows.length > 0 && (
        <AppText variant="strong" color="inkSoft" role="heading">
          {t('myQuotes.drafts')}
        </AppText>
      )}
      {rows}
      <ConfirmDialog
        visible={doomed !== null}
        icon="trash-can-outline"
        title={t('myQuotes.discardTitle')}
        text={t('myQuotes.discardText')}
        confirm={{ label: t('myQuotes.discard'), onPress: discard }}
        onClose={() => setDoomed(null)}
      />
    </Column>
  );
}
