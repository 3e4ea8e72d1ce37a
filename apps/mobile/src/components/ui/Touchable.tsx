import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { pressOnSpace } from './pressOnSpace';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button by role, which dims under the finger. */
export function Touchable({ style, disabled, ...props }: Props) {
  // A busy button has something to say, so it stays readable.
  const isFaded = disabled && !props['aria-busy'];
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      {...pressOnSpace(props)}
      style={({ pressed }) => [
        style,
        (pressed || isFaded) && { opacity: isFaded ? 0.45 : 0.65 },
      ]}
    />
  );
}
