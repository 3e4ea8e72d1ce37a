import { dayOf, formatDop, type WalletTx } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { VisitorView } from '../components/auth/VisitorView';
import { HeroTile } from '../components/dashboard/HeroTile';
import { EmptyView } from '../components/layout/EmptyView';
import { PagedList } from '../components/layout/PagedList';
import { ScreenFrame, ScrollBody } from '../components/layout/ScreenFrame';
import { TabHead } from '../components/layout/TabHead';
import { ActionButton } from '../components/ui/ActionButton';
import { AppText } from '../components/ui/AppText';
import { Callout } from '../components/ui/Callout';
import { Column } from '../components/ui/Flex';
import { useIsSlow } from '../components/ui/useIsSlow';
import { movedAt, TransactionRow } from '../components/wallet/TransactionRow';
import { useSession } from '../context/SessionContext';
import { useNow } from '../hooks/useSettings';
import { useWallet } from '../hooks/useWallet';
import type { TabProps } from '../navigation/routes';
import { writeRelativeDay } from '../utils/dates';

export function WalletScreen({ navigation }: TabProps<'Wallet'>) {
  const { t } = useTranslation();
  const { isSignedIn } = useSession();
  const now = useNow();
  const wallet = useWallet();
  const summary = wallet.firstPage;
  const mayBeOld = useIsSlow(wallet.isFetching && !wallet.error);

  function renderRow(transaction: WalletTx, index: number) {
    const { quoteId } = transaction;
    const day = dayOf(movedAt(transaction));
    const newer = wallet.items?.[index - 1];
    return (
      <Column>
        {(!newer || dayOf(movedAt(newer)) !== day) && (
          <AppText variant="strong" color="inkSoft" role="heading">
            {writeRelativeDay(day, now)}
          </AppText>
        )}
        <TransactionRow
          transaction={transaction}
          onPress={
            quoteId
              ? () => navigation.navigate('QuoteRecord', { quoteId })
              : undefined
          }
        />
      </Column>
    );
  }

  const header = summary && (
    <>
      <HeroTile
        icon="wallet"
        label={t('wallet.balance')}
        figure={formatDop(summary.balanceDop)}
        text={t('wallet.exposure', {
          count: summary.sentQuotes,
          amount: formatDop(summary.exposureDop),
        })}
      />
      {summary.balanceDop < 0 && (
        <Callout
          tone="warning"
          text={t('wallet.debt', { amount: formatDop(-summary.balanceDop) })}
        />
      )}
      <ActionButton
        icon="credit-card-plus-outline"
        label={t('wallet.topUp')}
        onPress={() => navigation.navigate('TopUp', {})}
      />
      {mayBeOld && <Callout tone="warning" text={t('wallet.mayBeOld')} />}
    </>
  );

  return (
    <ScreenFrame head={<TabHead title={t('tabs.Wallet')} />}>
      {isSignedIn ? (
        <PagedList
          source={wallet}
          header={header}
          renderItem={renderRow}
          empty={
            <EmptyView
              icon="receipt-text-outline"
              title={t('wallet.empty')}
              text={t('wallet.emptyText')}
            />
          }
        />
      ) : (
        <ScrollBody>
          <VisitorView icon="wallet-outline" />
        </ScrollBody>
      )}
    </ScreenFrame>
  );
}
