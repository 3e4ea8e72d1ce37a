import { createIconSet } from '@react-native-vector-icons/common';
import glyphs from '../../assets/glyphs.generated.json';
import { colors, type ColorName } from '../../theme';

/** Any Material Design icon, once `npm run fonts -w apps/mobile` has seen it in the source. */
export type GlyphName = keyof typeof glyphs;

const MaterialDesignIcons = createIconSet(glyphs, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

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
