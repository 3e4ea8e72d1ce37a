import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, space } from '../../theme';
import { ToastOverlay } from '../overlays/ToastOverlay';
import { Pinned } from '../ui/Pinned';
import { useBottomInset } from './useBottomInset';

interface Props {
  /** A TopBar or a TabHead. */
  head: ReactNode;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** White, for forms. */
  plain?: boolean;
  children: ReactNode;
}

export function ScreenFrame({ head, footer, plain, children }: Props) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const footerPadding = Math.max(bottomInset, space.md);
  return (
    // Edge to edge, Android does not shrink the window for the keyboard any more than iOS does.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room left for that goes behind it.
      keyboardVerticalOffset={footer ? space.md - footerPadding : 0}
      style={[sheet.screen, plain && sheet.white]}
    >
      <View style={[sheet.white, { paddingTop: insets.top }]}>
        <View style={column}>
          <Pinned>{head}</Pinned>
        </View>
      </View>
      <View role="main" style={[sheet.body, column]}>
        {children}
        <Pinned>
          <ToastOverlay bottomInset={footer ? 0 : bottomInset} />
        </Pinned>
      </View>
      {footer ? (
        <View style={[sheet.footer, { paddingBottom: footerPadding }]}>
          <View style={[sheet.footerContent, column]}>
            <Pinned>{footer}</Pinned>
          </View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** The scrolling body of a screen that is not a long list. */
export function ScrollBody({ children }: { children: ReactNode }) {
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      // iOS's number pads have no key that puts them away.
      keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
      keyboardShouldPersistTaps="handled"
      focusable
      contentContainerStyle={[
        sheet.content,
        { paddingBottom: space.lg + bottomInset },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const sheet = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  white: { backgroundColor: colors.card },
  body: { flex: 1 },
  content: { flexGrow: 1, padding: space.lg, gap: space.md },
  footer: {
    paddingTop: space.md,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  footerContent: { paddingHorizontal: space.lg, gap: space.sm },
});
