import { formatDop, type ProviderQuote } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { isOnlyDiagnosis, jobFacts } from '../../utils/jobs/standing';
import { joinFacts } from '../../utils/wording';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Flex';
import { Divider, Panel } from '../ui/Panel';
import { OfferChips } from './OfferChips';
import { QuoteHeading } from './QuoteHeading';

interface Props {
  quote: ProviderQuote;
  now: Date;
  hasNews: boolean;
  onPress: () => void;
}

export function MyQuoteCard({ quote, now, hasNews, onPress }: Props) {
  const { t } = useTranslation();
  const facts = jobFacts(quote);
  return (
    <Panel look="card" onPress={onPress} style={hasNews && sheet.unread}>
      <QuoteHeading quote={quote} now={now} />
      {(hasNews || facts.length > 0) && (
        <Row wrap>
          {hasNews && (
            <Chip tone="amber" icon="bell-ring" label={t('myQuotes.news')} />
          )}
          <AppText variant="label" color="inkSoft">
            {joinFacts(...facts)}
          </AppText>
        </Row>
      )}
      <Divider />
      <Row wrap>
        <OfferChips
          partial={quote.partial}
          isDiagnosis={isOnlyDiagnosis(quote)}
        />
        <AppText variant="total" style={sheet.total}>
          {formatDop(quote.jobTotalDop)}
        </AppText>
      </Row>
    </Panel>
  );
}

const sheet = StyleSheet.create({
  unread: { borderColor: colors.amber },
  total: { marginLeft: 'auto' },
});
