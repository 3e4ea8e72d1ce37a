import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, type ColorName } from '../../theme';

/** Fills its parent from top to bottom. The parent clips the corners. */
export function GradientFill({ from, to }: { from: ColorName; to: ColorName }) {
  const id = useId().replace(/\W/g, '');
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" aria-hidden>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors[from]} />
          <Stop offset="1" stopColor={colors[to]} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}
