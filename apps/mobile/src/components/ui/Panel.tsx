import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { cardShadow, colors, radii, space } from '../../theme';
import { Touchable } from './Touchable';

interface Props {
  /** `card` in a list, `summary` at the head of a screen, `row` for the rest, `inset` on white. */
  look?: 'card' | 'summary' | 'row' | 'inset';
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Panel({ look = 'row', onPress, style, children }: Props) {
  const styles = [sheet.panel, sheet[look], style];
  return onPress ? (
    <Touchable onPress={onPress} style={styles}>
      {children}
    </Touchable>
  ) : (
    <View style={styles}>{children}</View>
  );
}

export const Divider = () => <View style={sheet.divider} />;

const sheet = StyleSheet.create({
  panel: { backgroundColor: colors.card, gap: space.sm },
  card: {
    padding: space.lg,
    gap: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    boxShadow: cardShadow,
  },
  summary: {
    padding: space.lg,
    gap: 10,
    borderRadius: radii.summary,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  row: { padding: space.md, borderRadius: radii.row },
  inset: {
    padding: space.lg,
    borderRadius: radii.summary,
    backgroundColor: colors.page,
  },
  divider: { height: 1, backgroundColor: colors.divider },
});
