import { dayOf, toCentavos } from '@cotiza/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AwaitingScreen } from '../components/layout/AwaitingScreen';
import { ScreenFrame, ScrollBody } from '../components/layout/ScreenFrame';
import { TopBar } from '../components/layout/TopBar';
import { ConfirmDialog } from '../components/overlays/ConfirmDialog';
import { ActionButton } from '../components/ui/ActionButton';
import { AmountLine } from '../components/ui/AmountLine';
import { AppText } from '../components/ui/AppText';
import { Callout } from '../components/ui/Callout';
import { Panel } from '../components/ui/Panel';
import { useToast } from '../context/ToastContext';
import { useAccountDeletion } from '../hooks/useLeaving';
import { writeDay } from '../utils/dates';

export function CloseAccountScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { summary, deleting } = useAccountDeletion(() =>
    showToast({ title: t('deletion.done') }),
  );
  const [isAsking, setAsking] = useState(false);
  if (!summary.data)
    return <AwaitingScreen title={t('deletion.title')} source={summary} />;

  const { balanceDop, sentQuotes, liveJobs, purgeAt } = summary.data;
  return (
    <ScreenFrame
      plain
      head={<TopBar title={t('deletion.title')} />}
      footer={
        <ActionButton
          label={t('deletion.title')}
          onPress={() => setAsking(true)}
        />
      }
    >
      <ScrollBody>
        <AppText>
          {t('deletion.text', { day: writeDay(dayOf(purgeAt), 'fullDate') })}
        </AppText>
        <Panel look="inset">
          <AmountLine
            isTotal
            label={t('wallet.balance')}
            amount={toCentavos(balanceDop)}
          />
        </Panel>
        {balanceDop > 0 && (
          <Callout tone="warning" text={t('deletion.money')} />
        )}
        {liveJobs > 0 && (
          <Callout
            tone="warning"
            text={t('deletion.jobs', { count: liveJobs })}
          />
        )}
        {sentQuotes > 0 && (
          <Callout text={t('deletion.sent', { count: sentQuotes })} />
        )}
      </ScrollBody>
      <ConfirmDialog
        visible={isAsking}
        icon="account-remove-outline"
        title={t('deletion.confirmTitle')}
        text={t('deletion.confirmText')}
        confirm={{
          label: t('deletion.confirm'),
          busy: deleting.isPending,
          onPress: () => deleting.mutate(),
        }}
        error={deleting.error}
        onClose={() => setAsking(false)}
      />
    </ScreenFrame>
  );
}
