import {
  formatAmount,
  formatDop,
  LIMITS,
  parseQuantity,
  priceKey,
  searchFor,
  type RememberedPrice,
} from '@cotiza/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor } from '../../context/EditorContext';
import { useNote } from '../../hooks/useNote';
import { usePriceBook } from '../../hooks/usePriceBook';
import { newId } from '../../services/ids';
import { writeAge } from '../../utils/dates';
import { BLANK_ROW, filledRow } from '../../utils/drafts/draft';
import { readAmount } from '../../utils/drafts/reading';
import { joinFacts, writeVehicle } from '../../utils/wording';
import { BottomSheet } from '../overlays/BottomSheet';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { Panel } from '../ui/Panel';
import { TextField } from '../ui/TextField';
import { TypingHelp } from '../ui/TypingHelp';
import { wrappingLine } from '../ui/wrappingLine';
import { QuantityField } from './QuantityField';

const MOST_SUGGESTED = 3;

interface TypedPart {
  name: string;
  quantity: string;
  unit: string;
  price: string;
}

/** Parts priced before whose names match, those for this very vehicle first. */
function useSuggestions(name: string) {
  const { vehicle } = useEditor().request;
  const book = usePriceBook();
  return useMemo(() => {
    if (name.trim().length < 2) return [];
    const matches = searchFor(name);
    const named = (book ?? []).filter(price => matches(price.name));
    const fitting = named.filter(
      price => price.key === priceKey(price, vehicle),
    );
    return [...new Set([...fitting, ...named])].slice(0, MOST_SUGGESTED);
  }, [book, name, vehicle]);
}

export function AddPartSheet({
  visible,
  onAdded,
  onClose,
}: {
  visible: boolean;
  onAdded: () => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { request, draftId, edit, peek, priceOf, now } = useEditor();
  const [note, keep] = useNote<TypedPart>(`part:${draftId}`);
  const part = note ?? {
    name: '',
    quantity: '1',
    unit: t('part.defaultUnit'),
    price: '',
  };
  const change = (changes: Partial<TypedPart>) => keep({ ...part, ...changes });
  const [isChecked, setChecked] = useState(false);
  const suggestions = useSuggestions(part.name);
  const quantity = parseQuantity(part.quantity);
  const price = readAmount(part.price);

  /** Another vehicle's part lends its name, never its price. */
  function add(suggested?: RememberedPrice) {
    const name = suggested?.name ?? part.name.trim();
    if (!name || !quantity.ok || price?.ok === false) return setChecked(true);
    const unit = part.unit.trim() || t('part.defaultUnit');
    const countsUnits =
      unit === t('part.defaultUnit') && quantity.value !== 1000;
    const item = {
      id: newId(),
      name,
      quantity: quantity.value / 1000,
      unit: suggested?.unit ?? (countsUnits ? t('part.defaultUnits') : unit),
    };
    const row = price
      ? { price: formatAmount(price.value) }
      : suggested
        ? filledRow(BLANK_ROW, priceOf(item))
        : { ...BLANK_ROW };
    edit({
      addedItems: [...peek().addedItems, item],
      rows: { [item.id]: row },
    });
    keep(undefined);
    setChecked(false);
    onAdded();
    onClose();
  }

  return (
    <BottomSheet
      visible={visible}
      title={t(request.vehicle ? 'part.addTitle' : 'part.addMaterialTitle')}
      onClose={onClose}
      footer={<ActionButton label={t('common.add')} onPress={() => add()} />}
    >
      <TextField
        label={t('part.name')}
        value={part.name}
        {...wrappingLine(name => change({ name }))}
        maxLength={LIMITS.nameLength}
        error={
          isChecked && !part.name.trim()
            ? t('fieldProblem.required')
            : undefined
        }
      />
      {suggestions.map(suggestion => (
        <Panel
          key={suggestion.key}
          look="inset"
          onPress={() => add(suggestion)}
        >
          <Column gap="none">
            <AppText variant="strong">{suggestion.name}</AppText>
            <AppText variant="detail" color="inkSoft">
              {joinFacts(
                formatDop(suggestion.unitPriceDop),
                suggestion.vehicle && writeVehicle(suggestion.vehicle),
                writeAge(suggestion.pricedAt, now),
              )}
            </AppText>
          </Column>
        </Panel>
      ))}
      <Row top>
        <Column fill>
          <QuantityField
            label={t('part.quantity')}
            value={part.quantity}
            typed={isChecked ? quantity : null}
            onChange={text => change({ quantity: text })}
          />
        </Column>
        <Column fill>
          <TextField
            label={t('part.unit')}
            value={part.unit}
            onChangeText={unit => change({ unit })}
            maxLength={LIMITS.unitLength}
            autoCapitalize="none"
            selectTextOnFocus
          />
        </Column>
      </Row>
      <TextField
        label={t('part.price')}
        placeholder="RD$"
        value={part.price}
        onChangeText={text => change({ price: text })}
        inputMode="decimal"
        maxLength={40}
        onSubmitEditing={() => add()}
      />
      <TypingHelp
        typed={isChecked ? price : null}
        onChange={text => change({ price: text })}
      />
    </BottomSheet>
  );
}
