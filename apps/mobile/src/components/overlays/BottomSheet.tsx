import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, radii, space } from '../../theme';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { GlyphButton } from '../ui/GlyphButton';
import { Pinned } from '../ui/Pinned';
import { Backdrop } from './Backdrop';
import { DraggableSheet } from './DraggableSheet';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Beside the title. */
  aside?: ReactNode;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function BottomSheet({
  visible,
  title,
  onClose,
  aside,
  footer,
  children,
}: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, space.md);
  // Until one is opened, the gesture and animation libraries need not start.
  const [hasOpened, setOpened] = useState(false);
  if (visible && !hasOpened) setOpened(true);
  if (!hasOpened) return null;
  return (
    <Backdrop
      visible={visible}
      label={title}
      onClose={onClose}
      place="bottom"
      spareFoot={paddingBottom - space.md}
    >
      <DraggableSheet
        grip={
          <Pinned>
            <View style={sheet.handle} />
            <Row style={sheet.head}>
              <AppText
                variant="sheetTitle"
                role="heading"
                fill
                numberOfLines={3}
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </AppText>
              {aside}
              <GlyphButton
                icon="close"
                label={t('common.close')}
                onPress={onClose}
              />
            </Row>
          </Pinned>
        }
        onClose={onClose}
        style={[
          sheet.sheet,
          column,
          {
            marginTop: insets.top + space.xl,
            paddingBottom,
          },
        ]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          focusable
          contentContainerStyle={sheet.content}
        >
          {children}
        </ScrollView>
        {footer ? (
          <Column style={sheet.footer}>
            <Pinned>{footer}</Pinned>
          </Column>
        ) : null}
      </DraggableSheet>
    </Backdrop>
  );
}

const sheet = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: {
    width: 120,
    height: 4,
    marginTop: space.md,
    marginBottom: space.xs,
    borderRadius: 2,
    alignSelf: 'center',
    backgroundColor: colors.divider,
  },
  head: { paddingLeft: space.lg, paddingRight: space.sm },
  content: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    gap: space.md,
  },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
});
