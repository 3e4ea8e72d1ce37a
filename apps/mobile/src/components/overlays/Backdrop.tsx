import { useEffect, useState, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { colors } from '../../theme';
import { Unpinned } from '../ui/Pinned';

interface Props {
  visible: boolean;
  label: string;
  onClose: () => void;
  place: 'bottom' | 'centre';
  /** How much of the content's foot the keyboard may cover. */
  spareFoot?: number;
  children: ReactNode;
}

const MOTION_MS = 180;
const GONE_AFTER_MS = MOTION_MS + 200;

let lastOneGoneAt = 0;

/** iOS never shows a modal that is asked for while another is leaving, so there it waits its turn. */
function useTurn(isWanted: boolean) {
  const [hasTurn, setHasTurn] = useState(false);
  useEffect(() => {
    if (!isWanted || Platform.OS !== 'ios') return;
    const wait = setTimeout(
      setHasTurn,
      Math.max(0, lastOneGoneAt - Date.now()),
      true,
    );
    return () => {
      clearTimeout(wait);
      setHasTurn(false);
      lastOneGoneAt = Date.now() + GONE_AFTER_MS;
    };
  }, [isWanted]);
  return isWanted && (hasTurn || Platform.OS !== 'ios');
}

/** The one use of react-native-modal. Android's back button and a tap outside both close it. */
export function Backdrop({
  visible,
  label,
  onClose,
  place,
  spareFoot = 0,
  children,
}: Props) {
  const isSheet = place === 'bottom';
  const isShown = useTurn(visible);
  const { width, height } = useWindowDimensions();
  // KeyboardAvoidingView does not notice a keyboard that was up before it.
  useEffect(() => {
    if (visible && Keyboard.isVisible()) Keyboard.dismiss();
  }, [visible]);
  return (
    <Modal
      isVisible={isShown}
      aria-label={label}
      // The library's own takes the focus first, as a control with no name.
      customBackdrop={
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={sheet.shade}
        />
      }
      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      // By itself it hears of a new window size only on a phone.
      deviceWidth={width}
      deviceHeight={height}
      backdropOpacity={0.5}
      animationIn={isSheet ? 'slideInUp' : 'fadeIn'}
      animationOut={isSheet ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={MOTION_MS}
      animationOutTiming={MOTION_MS}
      backdropTransitionInTiming={MOTION_MS}
      backdropTransitionOutTiming={MOTION_MS}
      useNativeDriver={Platform.OS !== 'web'}
      useNativeDriverForBackdrop={Platform.OS !== 'web'}
      statusBarTranslucent
      style={sheet.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-spareFoot}
        style={[
          sheet.stage,
          { justifyContent: isSheet ? 'flex-end' : 'center' },
        ]}
      >
        <Unpinned>{children}</Unpinned>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const sheet = StyleSheet.create({
  modal: { margin: 0 },
  shade: { flex: 1, backgroundColor: colors.shade },
  stage: { flex: 1, pointerEvents: 'box-none' },
});
