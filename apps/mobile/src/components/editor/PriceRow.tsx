import {
  formatCentavos,
  formatDop,
  lineTotal,
  type ListItem,
  type PricedLine,
} from '@cotiza/domain';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useDraft, useEditor } from '../../context/EditorContext';
import { colors, radii, space } from '../../theme';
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
import { GlyphButton } from '../ui/GlyphButton';
import { TypingHelp } from '../ui/TypingHelp';

interface Props {
  item: ListItem;
  onDetails: (item: ListItem) => void;
}

function RowFacts({
  item,
  row,
  line,
}: {
  item: ListItem;
  row: RowAnswer;
  line: PricedLine | null;
}) {
  const { t } = useTranslation();
  const { priceOf, now } = useEditor();
  const remembered = isUnansweredRow(row) && priceOf(item);
  const age = row.rememberedAt && !row.out && writeAge(row.rememberedAt, now);
  const facts = [
    line?.inStock && formatCentavos(lineTotal(item, line)),
    remembered &&
      t('editor.before', {
        price: formatDop(remembered.unitPriceDop),
        age: writeAge(remembered.pricedAt, now),
      }),
    age &&
      (age === t('time.justNow')
        ? t('editor.rememberedNow')
        : t('editor.remembered', { age })),
  ];
  return (
    <Column gap="none" style={sheet.facts}>
      <AppText variant="label" color="inkSoft">
        {writeQuantity(item)}
      </AppText>
      {facts.map((fact, index) =>
        fact ? (
          <AppText key={index} variant="detail" color="inkFaint">
            {fact}
          </AppText>
        ) : null,
      )}
    </Column>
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
      <AppText variant="strong" style={sheet.name}>
        {name}
      </AppText>
      <Row wrap gap="none" style={sheet.main}>
        <RowFacts item={item} row={row} line={readRow(id, row)} />
        <Row gap="none" style={sheet.controls}>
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
              onChange={type}
              onNext={next}
              onFocusChange={focused => {
                if (focused) focus.current = id;
                setTypingIn(focused ? id : null);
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
  name: { paddingRight: space.md },
  facts: { flexGrow: 1, flexBasis: 84 },
  controls: { maxWidth: '100%' },
});
