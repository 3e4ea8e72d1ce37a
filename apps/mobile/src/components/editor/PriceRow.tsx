import {
  formatCentavos,
  formatDop,
  lineTotal,
  type ListItem,
} from '@cotiza/domain';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useDraft, useEditor } from '../../context/EditorContext';
import { colors, radii, roomForText, space } from '../../theme';
import { writeAge } from '../../utils/dates';
import {
  BLANK_ROW,
  isUnansweredRow,
  type RowAnswer,
} from '../../utils/drafts/draft';
import { readAmount, readRow } from '../../utils/drafts/reading';
import { writeQuantity } from '../../utils/wording';
import { LineChips } from '../dashboard/LineChips';
import { AmountBox } from '../ui/AmountBox';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Flex';
import { Glyph } from '../ui/Glyph';
import { GlyphButton } from '../ui/GlyphButton';
import { TypingHelp } from '../ui/TypingHelp';

interface Props {
  item: ListItem;
  onDetails: (item: ListItem) => void;
}

/** On a small phone a longer line total would break in two, so it goes under the box. */
const CHARACTERS_BESIDE_BOX = 12;

/** The price on offer for an unanswered row, or the age of the one that filled it. */
function MemoryHint({ item, row }: { item: ListItem; row: RowAnswer }) {
  const { t } = useTranslation();
  const { priceOf, now } = useEditor();
  const remembered = isUnansweredRow(row) ? priceOf(item) : undefined;
  const pricedAt = remembered?.pricedAt ?? (!row.out && row.rememberedAt);
  if (!pricedAt) return null;
  const age = writeAge(pricedAt, now);
  return (
    <Row gap="xs" style={sheet.fits}>
      <Glyph name="history" size={14} color="inkFaint" />
      <AppText variant="detail" color="inkFaint">
        {remembered
          ? t('editor.before', {
              price: formatDop(remembered.unitPriceDop),
              age,
            })
          : age}
      </AppText>
    </Row>
  );
}

export const PriceRow = memo(function PriceRow({ item, onDetails }: Props) {
  const { t } = useTranslation();
  const { edit, peek, focus } = useEditor();
  const { id, name } = item;
  const row = useDraft(draft => draft.rows[id] ?? BLANK_ROW);
  // "1," is on its way to "1,200", so a mistake shows only once the user moves on.
  const [typingIn, setTypingIn] = useState<string | null>(null);
  const typed = row.out ? null : readAmount(row.price);
  const line = readRow(id, row);
  const isMisread = typed?.ok === false && typingIn !== id;
  const attach = useCallback(
    (box: TextInput | null) => focus.attach(id, box),
    [focus, id],
  );

  const answer = (changes: Partial<RowAnswer>) =>
    edit({ rows: { [id]: { ...BLANK_ROW, ...peek().rows[id], ...changes } } });
  const advance = () =>
    focus.advance(id, other => isUnansweredRow(peek().rows[other]));

  function type(price: string) {
    answer({ price, rememberedAt: undefined });
  }

  function next() {
    if (readAmount(peek().rows[id]?.price ?? '')?.ok === false)
      setTypingIn(null);
    else advance();
  }

  function toggleStock() {
    if (!row.out && focus.current === id) advance();
    answer({ out: !row.out });
  }

  const total = line?.inStock ? formatCentavos(lineTotal(item, line)) : '';
  const fitsBeside = total.length <= CHARACTERS_BESIDE_BOX;
  const totalText = total !== '' && (
    <AppText variant="detail" color="inkFaint">
      {total}
    </AppText>
  );

  const details = {
    itemId: id,
    inStock: true,
    unitPriceDop: null,
    offeredQuantity: row.offered ?? null,
    brand: row.brand ?? null,
    substitute: row.substitute ?? false,
    condition: row.condition ?? null,
  };

  return (
    <View style={sheet.row} testID="price-row">
      <Row apart wrap gap="none" style={sheet.name}>
        <AppText variant="strong">{name}</AppText>
        <MemoryHint item={item} row={row} />
      </Row>
      <Row wrap gap="none" style={sheet.main}>
        <Column gap="none" style={sheet.facts}>
          <AppText variant="label" color="inkSoft">
            {writeQuantity(item)}
          </AppText>
          {fitsBeside && totalText}
        </Column>
        <Row gap="none" style={sheet.fits}>
          {row.out ? (
            <Chip tone="red" label={t('line.notInStock')} />
          ) : (
            // The list reuses rows for other items; the key keeps the focus from going along.
            <AmountBox
              key={id}
              ref={attach}
              label={t('editor.priceOf', { name })}
              value={row.price}
              isWrong={isMisread}
              onChange={price => {
                setTypingIn(id);
                type(price);
              }}
              onNext={next}
              onFocusChange={focused => {
                if (focused) focus.noticeFocus(id);
                else setTypingIn(null);
              }}
            />
          )}
          <GlyphButton
            icon={row.out ? 'undo' : 'cart-off'}
            label={t(row.out ? 'editor.markIn' : 'editor.markOut', { name })}
            onPress={toggleStock}
          />
          <GlyphButton
            icon="dots-vertical"
            label={t('editor.moreOn', { name })}
            onPress={() => onDetails(item)}
          />
        </Row>
      </Row>
      {!fitsBeside && totalText}
      {!row.out && <LineChips item={item} line={details} />}
      {isMisread && <TypingHelp typed={typed} onChange={type} />}
    </View>
  );
});

const sheet = StyleSheet.create({
  row: {
    gap: 2,
    marginBottom: 6,
    paddingVertical: space.sm,
    paddingLeft: space.md,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
  main: { justifyContent: 'flex-end', columnGap: space.xs, rowGap: space.xs },
  name: { columnGap: space.sm, paddingRight: space.md },
  facts: roomForText(84),
  fits: { maxWidth: '100%' },
});
