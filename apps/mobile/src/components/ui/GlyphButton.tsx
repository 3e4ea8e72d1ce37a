import { StyleSheet } from 'react-native';
import { colors, radii, TOUCH_SIZE, type ColorName } from '../../theme';
import { CountDot } from './CountDot';
import { Glyph, type GlyphName } from './Glyph';
import { Touchable } from './Touchable';

interface Props {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  outlined?: boolean;
  disabled?: boolean;
  count?: number;
}

export function GlyphButton({
  icon,
  label,
  outlined,
  color = outlined ? 'red' : 'inkSoft',
  count = 0,
  ...props
}: Props) {
  return (
    <Touchable
      {...props}
      aria-label={count > 0 ? `${label} (${count})` : label}
      style={[sheet.button, outlined && sheet.outlined]}
    >
      <Glyph name={icon} size={24} color={color} />
      <CountDot count={count} />
    </Touchable>
  );
}

const sheet = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.red,
    borderRadius: radii.row,
    backgroundColor: colors.card,
  },
});
