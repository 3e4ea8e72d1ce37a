import { formatDop, type ProviderQuote } from '@cotiza/domain';
import { StyleSheet } from 'react-native';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { Divider, Panel } from '../ui/Panel';
import { OfferChips } from './OfferChips';
import { QuoteHeading } from './QuoteHeading';

interface Props {
  quote: ProviderQuote;
  now: Date;
  onPress: () => void;
}

export function MyQuoteCard({ quote, now, onPress }: Props) {
  return (
    <Panel look="card" onPress={onPress}>
      <QuoteHeading quote={quote} now={now} />
      <Divider />
      <Row wrap>
        <OfferChips
          partial={quote.partial}
          isDiagnosis={quote.basis === 'diagnosis'}
        />
        <AppText variant="total" style={sheet.total}>
          {formatDop(quote.jobTotalDop)}
        </AppText>
      </Row>
    </Panel>
  );
}

const sheet = StyleSheet.create({
  total: { marginLeft: 'auto' },
});
