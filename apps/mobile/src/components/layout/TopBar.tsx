import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { space, TOUCH_SIZE } from '../../theme';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { GlyphButton } from '../ui/GlyphButton';

interface Props {
  title: string;
  /** In place of leaving the screen, also for Android's back button. */
  onBack?: () => void;
  /** One icon button, at the right. */
  children?: ReactNode;
}

export function TopBar({ title, onBack, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => listener.remove();
    }, [onBack]),
  );
  return (
    <Row gap="xs" style={sheet.bar}>
      <GlyphButton
        icon="arrow-left"
        color="ink"
        label={t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <AppText variant="barTitle" color="red" role="heading" fill centered>
        {title}
      </AppText>
      <View style={sheet.side}>{children}</View>
    </Row>
  );
}

const sheet = StyleSheet.create({
  bar: { minHeight: 56, paddingHorizontal: space.sm },
  side: { minWidth: TOUCH_SIZE },
});
