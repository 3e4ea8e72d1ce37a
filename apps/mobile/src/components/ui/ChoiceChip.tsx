import { StyleSheet } from 'react-native';
import { colors, radii, space, TOUCH_SIZE } from '../../theme';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  chosen: boolean;
  onPress: () => void;
  /** `checkbox` for any of several, `radio` for one. */
  role?: 'checkbox' | 'radio';
  icon?: GlyphName;
  disabled?: boolean;
}

export function ChoiceChip({
  label,
  chosen,
  role = 'checkbox',
  icon,
  ...props
}: Props) {
  const color = chosen ? 'redDeep' : 'ink';
  const glyph = icon ?? (chosen && role === 'checkbox' ? 'check' : undefined);
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={chosen}
      aria-label={label}
      style={[sheet.chip, chosen && sheet.chosen]}
    >
      {glyph && <Glyph name={glyph} size={16} color={color} />}
      <AppText variant="label" color={color} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const sheet = StyleSheet.create({
  chip: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.red, backgroundColor: colors.redTint },
});
