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
import { StyleSheet } from 'react-native';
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

/** Two amounts to a row, or one where a large amount or large text needs the room. */
export function MoneyGrid({ quote }: { quote: ProviderQuote }) {
  return (
    <Row wrap top style={sheet.grid} testID="money">
      {cellsOf(quote).map(([label, amount]) => (
        <Column key={label} gap="none" style={sheet.cell} accessible>
          <AppText variant="detail" color="inkFaint">
            {label}
          </AppText>
          <AppText variant="amount" color="red">
            {formatCentavos(amount)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const sheet = StyleSheet.create({
  grid: { columnGap: 0 },
  cell: { minWidth: '50%', maxWidth: '100%', paddingRight: 4 },
});
