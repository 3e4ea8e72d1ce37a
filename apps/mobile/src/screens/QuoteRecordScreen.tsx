import {
  allows,
  commissionOn,
  QUOTE_MOVES,
  RETRACTED_STATES,
  toCentavos,
  type ProviderQuote,
} from '@cotiza/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { statusAt } from '../components/dashboard/ClosedRequestCallout';
import { ContactPanel } from '../components/dashboard/ContactPanel';
import { QuoteHeading } from '../components/dashboard/QuoteHeading';
import { AwaitingView, StaleBanner } from '../components/layout/LoadStates';
import { ScreenFrame, ScrollBody } from '../components/layout/ScreenFrame';
import { TopBar } from '../components/layout/TopBar';
import { ConfirmDialog } from '../components/overlays/ConfirmDialog';
import { ActionButton } from '../components/ui/ActionButton';
import { AmountLine } from '../components/ui/AmountLine';
import { AppText } from '../components/ui/AppText';
import { ButtonPair } from '../components/ui/ButtonPair';
import { Row } from '../components/ui/Flex';
import { Divider, Panel } from '../components/ui/Panel';
import { SectionHead } from '../components/ui/SectionHead';
import { useMarkNoticesRead } from '../hooks/useAccount';
import { useQuote, useQuoteAction } from '../hooks/useQuotes';
import { useNow } from '../hooks/useSettings';
import type { ScreenProps } from '../navigation/routes';
import { quotesApi } from '../services/api/quotesApi';
import { writeMoment } from '../utils/dates';

function SentActions({ quote }: { quote: ProviderQuote }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  const withdraw = useQuoteAction(() => quotesApi.withdraw(quote.id));
  return (
    <>
      <ButtonPair
        secondary={{
          label: t('quote.withdraw'),
          onPress: () => setAsking(true),
        }}
        primary={{
          label: t('common.edit'),
          onPress: () =>
            navigation.navigate('QuoteEditor', {
              requestId: quote.requestId,
              quoteId: quote.id,
              purpose: 'edit',
            }),
        }}
      />
      <ConfirmDialog
        visible={isAsking}
        icon="file-undo-outline"
        title={t('quote.withdrawTitle')}
        text={t('quote.withdrawText')}
        confirm={{
          label: t('quote.withdraw'),
          busy: withdraw.isPending,
          onPress: () => withdraw.mutate(),
        }}
        error={withdraw.error}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function QuoteRecordScreen({
  navigation,
  route,
}: ScreenProps<'QuoteRecord'>) {
  const { t } = useTranslation();
  const { quoteId } = route.params;
  const now = useNow();
  const source = useQuote(quoteId);
  const quote = source.data;
  const markRead = useMarkNoticesRead();
  const eventCount = quote?.timeline.length;
  useEffect(() => {
    if (eventCount) markRead({ quoteId });
  }, [eventCount, quoteId, markRead]);

  const head = <TopBar title={t('quote.title')} />;
  if (!quote) {
    return (
      <ScreenFrame head={head}>
        <AwaitingView source={source} />
      </ScreenFrame>
    );
  }

  const canQuoteAgain =
    RETRACTED_STATES.includes(quote.status) &&
    statusAt(quote.request, now) === 'open';
  const footer = allows(QUOTE_MOVES.edit, quote.status) ? (
    <SentActions quote={quote} />
  ) : (
    canQuoteAgain && (
      <ActionButton
        label={t('quote.again')}
        onPress={() =>
          navigation.navigate('QuoteEditor', {
            requestId: quote.requestId,
            quoteId,
          })
        }
      />
    )
  );

  return (
    <ScreenFrame head={head} footer={footer}>
      <ScrollBody>
        <StaleBanner source={source} />
        <Panel look="summary">
          <QuoteHeading quote={quote} now={now} />
          <Divider />
          <AmountLine
            isTotal
            label={t('common.total')}
            detail={t('common.taxIncluded')}
            amount={toCentavos(quote.jobTotalDop)}
          />
          {quote.status === 'sent' && (
            <AmountLine
              label={t('quote.commissionIfAccepted')}
              amount={commissionOn(toCentavos(quote.totalDop), quote)}
            />
          )}
          {quote.commissionDop !== null && (
            <AmountLine
              label={t('quote.commissionCharged')}
              amount={toCentavos(quote.commissionDop)}
            />
          )}
        </Panel>
        {quote.customerContact && (
          <ContactPanel contact={quote.customerContact} />
        )}
        <SectionHead title={t('quote.history')} />
        <Panel>
          {quote.timeline.map((entry, index) => (
            <Row key={index} apart>
              <AppText fill>{t(`event.${entry.type}`)}</AppText>
              <AppText variant="detail" color="inkFaint">
                {writeMoment(entry.createdAt)}
              </AppText>
            </Row>
          ))}
        </Panel>
      </ScrollBody>
    </ScreenFrame>
  );
}
