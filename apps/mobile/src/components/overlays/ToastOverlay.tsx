import { useIsFocused } from '@react-navigation/native';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, floatingShadow, radii, space } from '../../theme';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { Glyph, type GlyphName } from '../ui/Glyph';
import { GlyphButton } from '../ui/GlyphButton';
import { Touchable } from '../ui/Touchable';

export interface Toast {
  title: string;
  text?: string;
  icon?: GlyphName;
  onPress?: () => void;
  /** Never takes the place of a banner that is showing. */
  isMinor?: boolean;
}

export const ShownToast = createContext<
  (Toast & { dismiss: () => void }) | null
>(null);

/** At the foot of the top screen's content, where it covers neither the bar above nor the buttons below. */
export function ToastOverlay({ bottomInset }: { bottomInset: number }) {
  const { t } = useTranslation();
  const toast = use(ShownToast);
  const isOnTop = useIsFocused();
  if (!toast || !isOnTop) return null;

  const open = () => {
    toast.dismiss();
    toast.onPress?.();
  };

  return (
    <View style={[sheet.stage, { bottom: bottomInset + space.sm }]}>
      <Row role="status" gap="none" style={sheet.toast}>
        <Touchable onPress={open} style={sheet.message}>
          <Glyph name={toast.icon ?? 'check-circle'} color="onColor" />
          <Column fill gap="none">
            <AppText variant="strong" color="onColor">
              {toast.title}
            </AppText>
            {toast.text ? (
              <AppText variant="detail" color="divider">
                {toast.text}
              </AppText>
            ) : null}
          </Column>
        </Touchable>
        <GlyphButton
          icon="close"
          color="onColor"
          label={t('common.close')}
          onPress={toast.dismiss}
        />
      </Row>
    </View>
  );
}

const sheet = StyleSheet.create({
  stage: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    borderRadius: radii.summary,
    backgroundColor: colors.ink,
    boxShadow: floatingShadow,
  },
  message: {
    flex: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    paddingVertical: space.xs,
  },
});
