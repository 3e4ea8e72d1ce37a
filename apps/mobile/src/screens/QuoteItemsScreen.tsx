import type { ProviderQuote } from '@cotiza/domain';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BillLineRow } from '../components/job/BillLineRow';
import { BillTotals } from '../components/job/BillView';
import { PickingRow } from '../components/job/PickingRow';
import { AwaitingScreen } from '../components/layout/AwaitingScreen';
import { StaleBanner, type Loadable } from '../components/layout/LoadStates';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { TopBar } from '../components/layout/TopBar';
import { ActionButton } from '../components/ui/ActionButton';
import { AppText } from '../components/ui/AppText';
import { Callout } from '../components/ui/Callout';
import { Column } from '../components/ui/Flex';
import { LiveText } from '../components/ui/LiveText';
import { Panel } from '../components/ui/Panel';
import { SectionHead } from '../components/ui/SectionHead';
import { usePicking } from '../hooks/usePicking';
import { useQuote } from '../hooks/useQuotes';
import { useShareText } from '../hooks/useShareText';
import type { ScreenProps } from '../navigation/routes';
import { space } from '../theme';
import { billOf, type BillLine } from '../utils/jobs/bill';
import { writePickingList } from '../utils/jobs/sharedText';
import { needsPicking } from '../utils/jobs/standing';
import { joinFacts, writeVehicle } from '../utils/wording';

interface Props {
  quote: ProviderQuote;
  source: Loadable;
  isPicking: boolean;
}

function ItemsView({ quote, source, isPicking }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const share = useShareText();
  const { picked, toggle } = usePicking(quote);
  const bill = useMemo(() => billOf(quote), [quote]);
  const entries = useMemo(() => [...bill.priced, ...bill.unstocked], [bill]);
  const { request, customerContact, chosenFulfilment, closedReason } = quote;

  const renderEntry = (entry: BillLine) => (
    <Column style={sheet.row}>
      {entry === bill.unstocked[0] && (
        <SectionHead title={t('line.notInStock')}>
          <AppText variant="amount">{bill.unstocked.length}</AppText>
        </SectionHead>
      )}
      {isPicking && entry.line.inStock ? (
        <PickingRow
          entry={entry}
          isPicked={picked.has(entry.item.id)}
          onToggle={() => toggle(entry.item.id)}
        />
      ) : (
        <Panel>
          <BillLineRow entry={entry} />
        </Panel>
      )}
    </Column>
  );

  return (
    <ScreenFrame
      head={<TopBar title={t(isPicking ? 'picking.title' : 'job.quoted')} />}
      footer={
        isPicking && (
          <>
            <LiveText
              variant="strong"
              color={picked.size === bill.priced.length ? 'green' : 'ink'}
            >
              {t('picking.progress', {
                picked: picked.size,
                total: bill.priced.length,
              })}
            </LiveText>
            <ActionButton
              icon="share-variant-outline"
              label={t('picking.share')}
              onPress={() => share(writePickingList(quote, picked))}
            />
          </>
        )
      }
    >
      <FlashList
        data={entries}
        focusable
        keyExtractor={entry => entry.item.id}
        getItemType={entry => String(entry.line.inStock)}
        renderItem={({ item }) => renderEntry(item)}
        ListHeaderComponent={
          <Column style={sheet.head}>
            <StaleBanner source={source} />
            {closedReason && (
              <Callout
                tone="warning"
                text={t(`closedReason.${closedReason}`)}
              />
            )}
            <View>
              <AppText variant="headline" color="red">
                {request.title}
              </AppText>
              <AppText variant="detail" color="inkFaint">
                {joinFacts(
                  request.vehicle && writeVehicle(request.vehicle),
                  customerContact?.name,
                  chosenFulfilment && t(`job.chosen.${chosenFulfilment}`),
                )}
              </AppText>
            </View>
          </Column>
        }
        ListFooterComponent={
          isPicking ? null : (
            <Panel>
              <BillTotals bill={bill} />
            </Panel>
          )
        }
        contentContainerStyle={{
          padding: space.lg,
          paddingBottom: space.lg + insets.bottom,
        }}
      />
    </ScreenFrame>
  );
}

/** Every line of a quote, however many: with its prices, or as the list to pick an order from. */
export function QuoteItemsScreen({ route }: ScreenProps<'QuoteItems'>) {
  const { t } = useTranslation();
  const { quoteId, picking = false } = route.params;
  const source = useQuote(quoteId);
  const quote = source.data;
  return quote ? (
    <ItemsView
      quote={quote}
      source={source}
      isPicking={picking && needsPicking(quote)}
    />
  ) : (
    <AwaitingScreen title={t('job.quoted')} source={source} />
  );
}

const sheet = StyleSheet.create({
  head: { paddingBottom: space.md },
  row: { paddingBottom: space.sm },
});
