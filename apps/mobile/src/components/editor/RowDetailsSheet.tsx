import {
  formatQuantity,
  LIMITS,
  parseQuantity,
  PART_CONDITIONS,
  type ListItem,
} from '@cotiza/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft, useEditor } from '../../context/EditorContext';
import { BLANK_ROW, type RowAnswer } from '../../utils/drafts/draft';
import { writeQuantity } from '../../utils/wording';
import { BottomSheet } from '../overlays/BottomSheet';
import { AppText } from '../ui/AppText';
import { ButtonPair } from '../ui/ButtonPair';
import { CheckRow } from '../ui/CheckRow';
import { ChoiceChip } from '../ui/ChoiceChip';
import { Row } from '../ui/Flex';
import { TextField } from '../ui/TextField';
import { wrappingLine } from '../ui/wrappingLine';
import { QuantityField } from './QuantityField';

interface Props {
  item: ListItem;
  visible: boolean;
  onClose: () => void;
}

/** Short stock, brand and condition. For a part that the shop added, its quantity, or its removal. */
export function RowDetailsSheet({ item, visible, onClose }: Props) {
  const { t } = useTranslation();
  const { edit, peek, request } = useEditor();
  const row = useDraft(draft => draft.rows[item.id] ?? BLANK_ROW);
  const [isAdded] = useState(() =>
    peek().addedItems.some(({ id }) => id === item.id),
  );
  const initial = isAdded ? item.quantity : row.offered;
  const [quantity, setQuantity] = useState(
    initial ? formatQuantity(initial) : '',
  );
  const [isChecked, setChecked] = useState(false);
  const typed =
    quantity.trim() === '' && !isAdded ? null : parseQuantity(quantity);
  const amount = typed?.ok ? typed.value / 1000 : null;
  const isAboveAsked = !isAdded && amount !== null && amount > item.quantity;
  const answer = (changes: Partial<RowAnswer>) =>
    edit({ rows: { [item.id]: { ...row, ...changes } } });

  /** However the sheet is closed, what was typed is kept, or its mistake is shown. */
  function finish() {
    if (typed?.ok === false || isAboveAsked) return setChecked(true);
    if (isAdded)
      edit({
        addedItems: peek().addedItems.map(other =>
          other.id === item.id && amount
            ? { ...other, quantity: amount }
            : other,
        ),
      });
    else if (amount !== (row.offered ?? null))
      answer({ offered: amount === item.quantity ? null : amount, out: false });
    onClose();
  }

  function remove() {
    edit({
      addedItems: peek().addedItems.filter(({ id }) => id !== item.id),
      rows: { [item.id]: BLANK_ROW },
    });
    onClose();
  }

  return (
    <BottomSheet
      visible={visible}
      title={item.name}
      onClose={finish}
      footer={
        <ButtonPair
          secondary={
            isAdded ? { label: t('common.remove'), onPress: remove } : undefined
          }
          primary={{ label: t('editor.done'), onPress: finish }}
        />
      }
    >
      <QuantityField
        label={t(isAdded ? 'part.quantity' : 'part.offered')}
        hint={
          isAdded
            ? item.unit
            : t('part.offeredHint', { asked: writeQuantity(item) })
        }
        error={
          isChecked && isAboveAsked
            ? t('fieldProblem.more_than_asked')
            : undefined
        }
        value={quantity}
        typed={isChecked ? typed : null}
        onChange={setQuantity}
      />
      <TextField
        label={t('part.brand')}
        value={row.brand ?? ''}
        {...wrappingLine(brand => answer({ brand: brand || null }))}
        maxLength={LIMITS.brandLength}
        autoCapitalize="words"
      />
      {!isAdded && (
        <CheckRow
          label={t('part.substitute')}
          checked={row.substitute ?? false}
          onChange={substitute => answer({ substitute })}
        />
      )}
      {request.vehicle && (
        <>
          <AppText variant="strong">{t('part.condition')}</AppText>
          <Row wrap role="radiogroup" aria-label={t('part.condition')}>
            {PART_CONDITIONS.map(condition => (
              <ChoiceChip
                key={condition}
                role="radio"
                label={t(`condition.${condition}`)}
                chosen={row.condition === condition}
                onPress={() =>
                  answer({
                    condition: row.condition === condition ? null : condition,
                  })
                }
              />
            ))}
          </Row>
        </>
      )}
    </BottomSheet>
  );
}
