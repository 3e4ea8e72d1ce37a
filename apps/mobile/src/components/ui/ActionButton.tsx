import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, space, TOUCH_SIZE } from '../../theme';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Touchable } from './Touchable';
import { useIsSlow } from './useIsSlow';

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: GlyphName;
  busy?: boolean;
  disabled?: boolean;
}

interface Props extends ButtonAction {
  /** `solid` is a screen's main action, `outlined` its second; `small` and `link` sit within content. */
  look?: 'solid' | 'outlined' | 'small' | 'link';
  /** For a screen reader, where the label alone does not say what it acts on. */
  spokenLabel?: string;
}

export function ActionButton({
  label,
  onPress,
  icon,
  busy,
  disabled,
  look = 'solid',
  spokenLabel,
}: Props) {
  const { t } = useTranslation();
  // The lesser buttons also wait for the GPS and the camera, which are not the signal's fault.
  const isSlow = useIsSlow(look === 'solid' && Boolean(busy));
  const shownLabel = isSlow ? t('common.slowSignal') : label;
  // A link also sits on grey and on tints, where `red` falls short of 4.5:1.
  const color =
    look === 'solid' ? 'onColor' : look === 'link' ? 'redDeep' : 'red';
  const isLarge = look === 'solid' || look === 'outlined';
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={spokenLabel ?? shownLabel}
      style={[sheet.button, isLarge && sheet.large, sheet[look]]}
    >
      {busy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Glyph name={icon} size={20} color={color} />
      )}
      <AppText
        variant="strong"
        color={color}
        centered
        style={isLarge && sheet.capitals}
      >
        {shownLabel}
      </AppText>
    </Touchable>
  );
}

const sheet = StyleSheet.create({
  button: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.row,
  },
  large: {
    minHeight: 52,
    flexGrow: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  solid: { backgroundColor: colors.red },
  outlined: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.ink,
  },
  small: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.red,
    paddingHorizontal: space.md,
  },
  link: { paddingHorizontal: space.xs },
  capitals: { textTransform: 'uppercase' },
});
