import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, column, radii, space, typography } from '../../theme';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Flex';
import { Glyph, type GlyphName } from '../ui/Glyph';
import { GradientFill } from '../ui/GradientFill';

interface Props {
  label: string;
  figure: string;
  text: string;
  icon: GlyphName;
}

const CHARACTER_EMS = 0.68;

export function HeroTile({ label, figure, text, icon }: Props) {
  const room =
    Math.min(useWindowDimensions().width, Number(column.maxWidth)) -
    4 * space.lg;
  // An amount must never break across lines, so a long one shrinks.
  const fontSize = Math.min(
    typography.hero.fontSize ?? 0,
    room / (figure.length * CHARACTER_EMS),
  );
  return (
    <View style={sheet.tile}>
      <GradientFill from="red" to="redDeep" />
      <View style={sheet.glyph}>
        <Glyph name={icon} size={140} color="onColor" />
      </View>
      <Column style={sheet.content}>
        <AppText variant="amount" color="onColor">
          {label}
        </AppText>
        <AppText
          variant="hero"
          color="onColor"
          allowFontScaling={false}
          aria-live="polite"
          selectable
          testID="hero-figure"
          style={{ fontSize }}
        >
          {figure}
        </AppText>
        <AppText color="onColor">{text}</AppText>
      </Column>
    </View>
  );
}

const sheet = StyleSheet.create({
  tile: {
    overflow: 'hidden',
    borderRadius: radii.summary,
    backgroundColor: colors.red,
  },
  glyph: { position: 'absolute', top: 4, right: -28, opacity: 0.12 },
  content: { padding: space.lg },
});
