import { Text, type TextProps } from 'react-native';
import {
  colors,
  typography,
  type ColorName,
  type TextVariant,
} from '../../theme';
import { usePinnedGrowth } from './Pinned';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Takes the room left in a row, and wraps within it. */
  fill?: boolean;
  centered?: boolean;
}

/** These start large and stop growing near body text at 200%, where millions still fit on one line. */
const MOST_GROWTH: Partial<Record<TextVariant, number>> = {
  total: 1.5,
  headline: 1.7,
  amount: 1.7,
};

export function AppText({
  variant = 'body',
  color = 'ink',
  fill,
  centered,
  style,
  ...props
}: Props) {
  const mostGrowth = usePinnedGrowth() ?? MOST_GROWTH[variant];
  return (
    <Text
      // On a phone, Text ignores `aria-live`.
      accessibilityLiveRegion={
        props['aria-live'] === 'polite' ? 'polite' : undefined
      }
      maxFontSizeMultiplier={mostGrowth}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], flexShrink: 1 },
        fill && { flex: 1 },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
