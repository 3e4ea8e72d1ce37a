import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, space } from '../../theme';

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
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[sheet.screen, plain && sheet.white]}
    >
      <View style={[sheet.white, { paddingTop: insets.top }]}>
        <View style={column}>{head}</View>
      </View>
      <View role="main" style={[sheet.body, column]}>
        {children}
      </View>
      {footer ? (
        <View
          style={[
            sheet.footer,
            { paddingBottom: Math.max(insets.bottom, space.md) },
          ]}
        >
          <View style={[sheet.footerContent, column]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** The scrolling body of a screen that is not a long list. */
export function ScrollBody({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      focusable
      contentContainerStyle={[
        sheet.content,
        { paddingBottom: space.lg + insets.bottom },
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
