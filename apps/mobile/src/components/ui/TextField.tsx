import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import {
  colors,
  growsWithText,
  isTextLarge,
  noFocusRing,
  radii,
  space,
  typography,
} from '../../theme';
import { AppText } from './AppText';
import { Column } from './Flex';
import { FieldError } from './FieldError';
import { selectOnFocus } from './selectOnFocus';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus'> {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  ref?: Ref<TextInput>;
}

/** For a white ground. The label rests in the field, and floats into its border once there is text. */
export function TextField({
  label,
  error,
  hint,
  selectTextOnFocus,
  onBlur,
  ...input
}: Props) {
  const [focused, setFocused] = useState(false);
  const markFocused = () => setFocused(true);
  // Resting in the field, a large label would be cut off.
  const floats = focused || input.value !== '' || isTextLarge();
  return (
    <Column gap="xs" style={sheet.field}>
      <TextInput
        {...input}
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholder={floats ? input.placeholder : label}
        placeholderTextColor={colors.inkFaint}
        {...(selectTextOnFocus
          ? selectOnFocus(markFocused, focused)
          : { onFocus: markFocused })}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          sheet.input,
          input.multiline && sheet.growing,
          input.multiline && !input.blurOnSubmit && sheet.tall,
          (focused || Boolean(error)) && sheet.marked,
        ]}
      />
      {floats && (
        <View style={sheet.label} aria-hidden>
          <AppText
            variant="detail"
            color={focused || error ? 'red' : 'inkSoft'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {label}
          </AppText>
        </View>
      )}
      <FieldError text={error} />
      {hint && !error ? (
        <AppText variant="detail" color="inkFaint">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

const sheet = StyleSheet.create({
  field: { paddingTop: space.sm },
  input: {
    ...typography.input,
    minHeight: 56,
    width: '100%',
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.row,
    color: colors.ink,
    backgroundColor: colors.card,
    ...noFocusRing,
  },
  growing: {
    ...growsWithText,
    maxHeight: 220,
    paddingVertical: space.lg,
    textAlignVertical: 'top',
  },
  tall: { minHeight: 96 },
  marked: {
    borderColor: colors.red,
    borderWidth: 2,
    paddingHorizontal: space.lg - 1,
  },
  label: {
    position: 'absolute',
    top: 0,
    left: space.md,
    maxWidth: '90%',
    paddingHorizontal: space.xs,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
});
