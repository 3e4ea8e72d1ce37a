import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { colors, type ColorName } from '../../theme';

export type GlyphName = MaterialDesignIconsIconName;

interface Props {
  name: GlyphName;
  size?: number;
  color?: ColorName;
}

/** An icon. It is decoration: the control or text beside it carries the label. */
export function Glyph({ name, size = 22, color = 'ink' }: Props) {
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}
