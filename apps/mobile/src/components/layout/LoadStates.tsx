import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import { describeFailure, failedWith } from '../../utils/failures';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { Column } from '../ui/Flex';
import { useIsSlow } from '../ui/useIsSlow';
import { EmptyView } from './EmptyView';

export interface Loadable {
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** At the foot of a list it is drawn long before its page is asked for. */
export function LoadingView({ isFetching = true }: { isFetching?: boolean }) {
  const { t } = useTranslation();
  const isSlow = useIsSlow(isFetching);
  return (
    <Column style={sheet.loading}>
      <ActivityIndicator
        size="large"
        color={colors.brand}
        aria-label={t('common.loading')}
      />
      {isSlow && (
        <AppText color="inkSoft" centered>
          {t('common.stillLoading')}
        </AppText>
      )}
    </Column>
  );
}

/** In place of data that has not come: a spinner, or why it failed. */
export function AwaitingView({ source }: { source: Loadable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnTop = useIsFocused();
  if (!source.error) return <LoadingView />;
  const remedy = failedWith(source.error, 'unauthorized')
    ? {
        label: t('auth.signInTitle'),
        onPress: () => navigation.navigate('SignIn', {}),
      }
    : failedWith(source.error, 'not_found')
      ? { label: t('common.back'), onPress: () => navigation.goBack() }
      : { label: t('common.retry'), onPress: () => void source.refetch() };
  return (
    <EmptyView
      icon={
        failedWith(source.error, 'offline')
          ? 'wifi-off'
          : 'alert-circle-outline'
      }
      isAnnounced={isOnTop}
      title={t('common.loadFailed')}
      text={describeFailure(source.error)}
    >
      <ActionButton {...remedy} />
    </EmptyView>
  );
}

/** Above data that is shown from the phone's copy because the last fetch failed. */
export function StaleBanner({ source }: { source: Loadable }) {
  const { t } = useTranslation();
  const isOnTop = useIsFocused();
  const [isRetrying, setRetrying] = useState(false);
  if (!source.error) return null;

  function retry() {
    setRetrying(true);
    void source.refetch().finally(() => setRetrying(false));
  }

  return (
    <Callout
      tone="warning"
      icon="wifi-off"
      isAnnounced={isOnTop}
      text={
        failedWith(source.error, 'offline')
          ? t('common.offline')
          : describeFailure(source.error)
      }
    >
      <ActionButton
        look="link"
        label={t('common.retry')}
        busy={isRetrying}
        onPress={retry}
      />
    </Callout>
  );
}

const sheet = StyleSheet.create({
  loading: { padding: space.xl, alignItems: 'center' },
});
