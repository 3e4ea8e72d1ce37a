import { formatCentavos } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDraft, useEditor } from '../../context/EditorContext';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { readDraft } from '../../utils/drafts/reading';
import { OfferChips } from '../dashboard/OfferChips';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { LiveText } from '../ui/LiveText';

export function EditorFooter({
  disabled,
  onReview,
}: {
  disabled: boolean;
  onReview: () => void;
}) {
  const { t } = useTranslation();
  const { request } = useEditor();
  // With the keypad up, a small phone has no room for the large button.
  const isCramped = useKeyboardShown();
  const { total, partial, answered, count, isDiagnosis } = useDraft(draft => {
    const { totals, input, items } = readDraft(draft, request);
    return {
      total: totals.total,
      partial: totals.partial,
      answered: input.lines.length,
      count: items.length,
      isDiagnosis: draft.basis === 'diagnosis',
    };
  });
  return (
    <>
      <Row wrap testID="editor-footer" style={sheet.summary}>
        <OfferChips partial={partial} isDiagnosis={isDiagnosis} />
        {count > 0 && (
          <AppText variant="detail" color="inkFaint">
            {isCramped
              ? `${answered}/${count}`
              : t('editor.answered', { answered, total: count })}
          </AppText>
        )}
        <LiveText
          variant="total"
          accessibilityLabel={`${t('common.total')} ${formatCentavos(total)}`}
          role="status"
          style={sheet.total}
        >
          {formatCentavos(total)}
        </LiveText>
        {isCramped && (
          <ActionButton
            look="small"
            label={t('editor.reviewShort')}
            disabled={disabled}
            onPress={onReview}
          />
        )}
      </Row>
      {!isCramped && (
        <ActionButton
          label={t('editor.review')}
          disabled={disabled}
          onPress={onReview}
        />
      )}
    </>
  );
}

const sheet = StyleSheet.create({
  summary: { rowGap: 0 },
  total: { marginLeft: 'auto' },
});
