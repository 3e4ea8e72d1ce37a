import { formatDop, topUpFor } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../components/layout/EmptyView';
import { StaleBanner } from '../components/layout/LoadStates';
import { ScreenFrame, ScrollBody } from '../components/layout/ScreenFrame';
import { TopBar } from '../components/layout/TopBar';
import { ActionButton } from '../components/ui/ActionButton';
import { AppText } from '../components/ui/AppText';
import { Row } from '../components/ui/Flex';
import { PaymentPage } from '../components/wallet/PaymentPage';
import { TopUpForm } from '../components/wallet/TopUpForm';
import { useTopUp } from '../hooks/useWallet';
import type { ScreenProps } from '../navigation/routes';

export function TopUpScreen({ navigation, route }: ScreenProps<'TopUp'>) {
  const { t } = useTranslation();
  const shortfallDop = route.params?.shortfallDop;
  const askedDop = shortfallDop && topUpFor(shortfallDop);
  const { current, status, wallet, start, startOver } = useTopUp(askedDop);
  const balanceDop = wallet.firstPage?.balanceDop;
  const head = <TopBar title={t('topUp.title')} />;

  if (!current?.payment) {
    return (
      <TopUpForm
        initialDop={current?.amountDop ?? start.variables ?? askedDop}
        shortfallDop={shortfallDop}
        balanceDop={balanceDop}
        starting={start}
        onPay={start.mutate}
      />
    );
  }

  const amount = formatDop(current.amountDop);
  if (status === 'pending') {
    const waiting = (
      <>
        <StaleBanner source={wallet} />
        <Row>
          <AppText variant="detail" color="inkSoft" fill>
            {t('topUp.waiting', { amount })}
          </AppText>
          <ActionButton
            look="link"
            label={t('topUp.another')}
            onPress={startOver}
          />
        </Row>
      </>
    );
    return (
      <ScreenFrame head={head} footer={waiting}>
        <PaymentPage url={current.payment.url} label={t('topUp.page')} />
      </ScreenFrame>
    );
  }

  const isPaid = status === 'succeeded';
  const next = isPaid
    ? {
        label: t(askedDop ? 'topUp.backToSend' : 'editor.done'),
        onPress: () => navigation.goBack(),
      }
    : { label: t('common.retry'), onPress: startOver };
  return (
    <ScreenFrame plain head={head} footer={<ActionButton {...next} />}>
      <ScrollBody>
        {isPaid ? (
          <EmptyView
            isAnnounced
            isGood
            icon="check-bold"
            title={t('topUp.succeeded')}
            text={t('topUp.succeededText', {
              amount,
              balance: formatDop(balanceDop ?? 0),
            })}
          />
        ) : (
          <EmptyView
            isAnnounced
            icon="credit-card-off-outline"
            title={t('topUp.failed')}
            text={t('topUp.failedText')}
          />
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}
