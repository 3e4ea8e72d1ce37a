import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface Props {
  /** The part that a finger pulls on. The rest is left to scroll. */
  grip: ReactNode;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const CLOSING_PULL = 90;
/** A sheet may refuse to close, as during a send; it then comes back up. */
const RETURN_AFTER_MS = 300;

export function DraggableSheet({ grip, onClose, style, children }: Props) {
  const pulled = useSharedValue(0);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: pulled.get() }],
  }));
  const pull = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => pulled.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }, wasReleased) => {
      const closes = wasReleased && translationY > CLOSING_PULL;
      if (closes) scheduleOnRN(onClose);
      pulled.set(withDelay(closes ? RETURN_AFTER_MS : 0, withTiming(0)));
    });
  return (
    <Animated.View style={[style, position]}>
      {/* On Android a modal is a window of its own, which a root outside it would not hear. */}
      <GestureHandlerRootView style={{ flexShrink: 0 }}>
        <GestureDetector gesture={pull}>
          <View collapsable={false}>{grip}</View>
        </GestureDetector>
      </GestureHandlerRootView>
      {children}
    </Animated.View>
  );
}
