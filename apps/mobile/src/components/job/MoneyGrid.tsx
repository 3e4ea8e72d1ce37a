import {
  commissionOn,
  feeCredit,
  formatCentavos,
  isWon,
  jobPartsOf,
  toCentavos,
  type Centavos,
  type ProviderQuote,
} from '@cotiza/domain';
import { t } from 'i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '../../theme';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';

type Cell = [label: string, amount: Centavos];

function quotedLabel({ basis, visitFeeDop }: ProviderQuote) {
  if (basis !== 'diagnosis') return t('quote.title');
  return t(visitFeeDop ? 'job.diagnosisAndVisit' : 'line.diagnosis');
}

function cellsOf(quote: ProviderQuote) {
  const job = jobPartsOf(quote);
  const credit = feeCredit(job);
  const total = toCentavos(quote.jobTotalDop);
  const refunded = toCentavos(quote.refundedDop);
  const isSent = quote.status === 'sent';
  const commission = isSent
    ? commissionOn(total, quote)
    : toCentavos(quote.commissionDop);
  const hasExtras = job.approvedExtras > 0;
  const cells: (Cell | false)[] = [
    [quotedLabel(quote), job.quoteTotal],
    hasExtras && [
      t(credit > 0 ? 'job.approvedLessVisit' : 'job.approved'),
      job.approvedExtras - credit,
    ],
    isSent && [t('quote.commissionIfAccepted'), commission],
    quote.commissionDop !== null && [t('quote.commissionCharged'), commission],
    hasExtras && [t('job.total'), total],
    refunded > 0 && [t('job.refunded'), refunded],
    refunded > 0 &&
      isWon(quote.status) && [t('send.kept'), total - commission + refunded],
  ];
  return cells.filter(cell => cell !== false);
}

/** Half a small phone's card holds an amount of this many characters. */
const HALF_ROW_CHARACTERS = 14;

/** Two amounts to a row, or one where a large amount or large text needs the room. */
export function MoneyGrid({ quote }: { quote: ProviderQuote }) {
  const { fontScale } = useWindowDimensions();
  const cells = cellsOf(quote).map(([label, amount]) => ({
    label,
    text: formatCentavos(amount),
  }));
  const fitsTwo = cells.every(
    ({ text }) => text.length * fontScale <= HALF_ROW_CHARACTERS,
  );
  return (
    <Row wrap gap="none" style={sheet.grid} testID="money">
      {cells.map(({ label, text }) => (
        <Column
          key={label}
          gap="none"
          style={fitsTwo ? sheet.half : sheet.whole}
          accessible
        >
          <AppText variant="detail" color="inkFaint" style={sheet.label}>
            {label}
          </AppText>
          <AppText variant="amount" color="red">
            {text}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const sheet = StyleSheet.create({
  grid: { rowGap: space.sm, alignItems: 'flex-end' },
  label: { paddingRight: space.md },
  half: { width: '50%' },
  whole: { width: '100%' },
});
