import { formatAmount, parseAmount } from '@cotiza/domain';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import {
  colors,
  noFocusRing,
  radii,
  space,
  TOUCH_SIZE,
  typography,
} from '../../theme';
import { selectOnFocus } from './selectOnFocus';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  /** Makes the keypad's key Next, and keeps the keypad open after it. */
  onNext?: () => void;
  onFocusChange?: (focused: boolean) => void;
  isWrong?: boolean;
  ref?: Ref<TextInput>;
}

const BASE_WIDTH = 104;
const CHARACTER_WIDTH = 9.6;
/** Any larger, and a small phone cuts off a price of six figures. */
const MOST_GROWTH = 1.7;

/** A box for pesos. Out of focus it shows the amount as it was understood, `1,200.00` for `1200`. */
export function AmountBox({
  label,
  value,
  onChange,
  onNext,
  onFocusChange,
  isWrong,
  ref,
}: Props) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [focused, setFocused] = useState(false);
  const [isTyping, setTyping] = useState(false);
  const typed = isTyping ? null : parseAmount(value);
  const shown = typed?.ok ? formatAmount(typed.value) : value;

  function changeFocus(isFocused: boolean) {
    setFocused(isFocused);
    setTyping(false);
    onFocusChange?.(isFocused);
  }

  function type(text: string) {
    setTyping(true);
    onChange(text);
  }

  return (
    <TextInput
      ref={ref}
      aria-label={label}
      aria-invalid={isWrong}
      value={shown}
      onChangeText={type}
      {...selectOnFocus(() => changeFocus(true), focused)}
      onBlur={() => changeFocus(false)}
      onSubmitEditing={onNext}
      inputMode="decimal"
      // With a return key named, iOS adds a bar that has it above its number pad.
      returnKeyType={onNext ? 'next' : 'done'}
      inputAccessoryViewButtonLabel={t(onNext ? 'editor.next' : 'editor.done')}
      // react-native-web does not know submitBehavior, which replaces this.
      blurOnSubmit={!onNext}
      autoComplete="off"
      maxLength={40}
      maxFontSizeMultiplier={MOST_GROWTH}
      placeholder="RD$"
      placeholderTextColor={colors.inkFaint}
      style={[
        sheet.box,
        {
          width:
            Math.max(
              BASE_WIDTH,
              Math.min(shown.length, 14) * CHARACTER_WIDTH + space.lg,
            ) * Math.min(fontScale, MOST_GROWTH),
        },
        (focused || isWrong) && sheet.marked,
      ]}
    />
  );
}

const sheet = StyleSheet.create({
  box: {
    ...typography.amountInput,
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 0,
    textAlign: 'right',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.row,
    color: colors.ink,
    backgroundColor: colors.card,
    ...noFocusRing,
  },
  marked: {
    borderColor: colors.red,
    borderWidth: 2,
    paddingHorizontal: space.sm - 1,
  },
});
