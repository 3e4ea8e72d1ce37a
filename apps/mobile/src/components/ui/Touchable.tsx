import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button by role, which dims under the finger. */
export function Touchable({ style, disabled, ...props }: Props) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({ pressed }) => [
        style,
        (pressed || disabled) && { opacity: disabled ? 0.45 : 0.65 },
      ]}
    />
  );
}
