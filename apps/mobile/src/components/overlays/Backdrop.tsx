import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';

interface Props {
  visible: boolean;
  label: string;
  onClose: () => void;
  place: 'bottom' | 'centre';
  children: ReactNode;
}

const MOTION_MS = 180;

/** The one use of react-native-modal. Android's back button and a tap outside both close it. */
export function Backdrop({ visible, label, onClose, place, children }: Props) {
  const isSheet = place === 'bottom';
  return (
    <Modal
      isVisible={visible}
      aria-label={label}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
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
        style={[
          sheet.stage,
          { justifyContent: isSheet ? 'flex-end' : 'center' },
        ]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const sheet = StyleSheet.create({
  modal: { margin: 0 },
  stage: { flex: 1, pointerEvents: 'box-none' },
});
