import { useTranslation } from 'react-i18next';
import { useDraft, useEditor } from '../../context/EditorContext';
import {
  BLANK_ROW,
  filledRow,
  isUnansweredRow,
  itemsOf,
  type Draft,
} from '../../utils/drafts/draft';
import { ActionButton } from '../ui/ActionButton';
import { Callout } from '../ui/Callout';

/** Offers the remembered prices for the unanswered rows, and then to take them back. A typed price is never touched. */
export function FillBanner() {
  const { t } = useTranslation();
  const { request, priceOf, edit, peek } = useEditor();
  const fillable = (draft: Draft) =>
    itemsOf(draft, request).filter(
      item => priceOf(item) && isUnansweredRow(draft.rows[item.id]),
    );
  const filled = (draft: Draft) =>
    Object.entries(draft.rows).filter(
      ([, row]) => row.rememberedAt && !row.out,
    );
  const [canFill, canUndo] = useDraft(draft => [
    fillable(draft).length,
    filled(draft).length,
  ]);

  function fill() {
    const { rows } = peek();
    edit({
      rows: Object.fromEntries(
        fillable(peek()).map(item => [
          item.id,
          filledRow(rows[item.id], priceOf(item)),
        ]),
      ),
    });
  }

  function undo() {
    edit({
      rows: Object.fromEntries(
        filled(peek()).map(([id, row]) => [
          id,
          // A fill never sets the quantity, so one typed since then stays.
          { ...BLANK_ROW, ...row.beforeFill, offered: row.offered },
        ]),
      ),
    });
  }

  if (!canFill && !canUndo) return null;
  return (
    <Callout
      tone="offer"
      text={
        canFill
          ? t('editor.canFill', { count: canFill })
          : t('editor.filled', { count: canUndo })
      }
    >
      <ActionButton
        look="link"
        label={t(canFill ? 'editor.fill' : 'editor.undo')}
        onPress={canFill ? fill : undo}
      />
    </Callout>
  );
}
