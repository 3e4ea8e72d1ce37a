import { POLICY } from '@cotiza/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  TextInput,
  View,
  type ViewStyle,
} from 'react-native';
import OTPTextView from 'react-native-otp-textinput';
import { colors, noFocusRing, radii, space, typography } from '../../theme';

interface Props {
  code: string;
  onChange: (code: string) => void;
}

/**
 * The library's own cells keep one digit of a paste, take letters and throw on Backspace. So they
 * only draw the code, and one unseen field over them takes typing, pasting and autofill.
 */
export function CodeBoxes({ code, onChange }: Props) {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  useEffect(() => input.current?.focus(), []);
  const borders = Array.from({ length: POLICY.codeLength }, (_, index) =>
    index === code.length ? colors.red : colors.fieldBorder,
  );
  return (
    <Pressable
      onPress={() => input.current?.focus()}
      accessible={false}
      focusable={false}
      tabIndex={-1}
    >
      <View aria-hidden style={sheet.drawing}>
        <OTPTextView
          key={code}
          defaultValue={code}
          inputCount={POLICY.codeLength}
          tintColor={borders}
          offTintColor={borders}
          disabled
          tabIndex={-1}
          allowFontScaling={false}
          containerStyle={sheet.boxes}
          textInputStyle={sheet.box as ViewStyle}
        />
      </View>
      <TextInput
        ref={input}
        aria-label={t('auth.code')}
        value={code}
        onChangeText={text =>
          onChange(text.replace(/\D/g, '').slice(0, POLICY.codeLength))
        }
        inputMode="numeric"
        autoComplete="one-time-code"
        caretHidden
        style={sheet.input}
      />
    </Pressable>
  );
}

const sheet = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
  boxes: { gap: space.sm },
  box: {
    ...typography.amountInput,
    fontSize: 22,
    fontWeight: 'normal',
    flex: 1,
    width: 0,
    height: 56,
    margin: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: radii.row,
    color: colors.ink,
  },
  // Not quite invisible: iOS gives no touches, and so no Paste, to a view with no opacity.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: colors.clear,
    ...noFocusRing,
  },
});
