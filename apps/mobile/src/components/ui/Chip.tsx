import { StyleSheet } from 'react-native';
import { colors, radii, type ColorName } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Glyph, type GlyphName } from './Glyph';

const TONES = {
  plain: ['cardBorder', 'ink'],
  amber: ['amber', 'ink'],
  green: ['green', 'onColor'],
  blue: ['blue', 'onColor'],
  orange: ['orange', 'onColor'],
  grey: ['inkFaint', 'onColor'],
  red: ['red', 'onColor'],
} as const satisfies Record<
  string,
  readonly [fill: ColorName, text: ColorName]
>;
export type ChipTone = keyof typeof TONES;

interface Props {
  label: string;
  tone?: ChipTone;
  icon?: GlyphName;
}

export function Chip({ label, tone = 'plain', icon }: Props) {
  const [fill, color] = TONES[tone];
  return (
    <Row gap="xs" style={[sheet.chip, { backgroundColor: colors[fill] }]}>
      {icon && <Glyph name={icon} size={14} color={color} />}
      <AppText variant="chip" color={color}>
        {label}
      </AppText>
    </Row>
  );
}

const sheet = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    borderRadius: radii.chip,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
});
