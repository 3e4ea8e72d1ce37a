import {
  formatDop,
  isAtMinimum,
  toCentavos,
  type Arithmetic,
  type WalletTx,
} from '@cotiza/domain';
import { t } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { roomForText } from '../../theme';
import { writeHour } from '../../utils/dates';
import { joinFacts } from '../../utils/wording';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Flex';
import { Glyph, type GlyphName } from '../ui/Glyph';
import { Panel } from '../ui/Panel';

const TYPE_GLYPHS: Record<WalletTx['type'], GlyphName> = {
  topup: 'credit-card-outline',
  commission: 'handshake-outline',
  refund: 'cash-refund',
  referral_credit: 'gift-outline',
};

export const movedAt = (transaction: WalletTx) =>
  transaction.settledAt ?? transaction.createdAt;

function writeArithmetic({ totalDop, chargedBeforeDop, ...terms }: Arithmetic) {
  const total = formatDop(totalDop);
  const sum = isAtMinimum(toCentavos(totalDop), terms)
    ? t('wallet.minimum', { minimum: formatDop(terms.minCommissionDop), total })
    : t('wallet.rate', { percent: terms.commissionPercent, total });
  return chargedBeforeDop > 0
    ? t('wallet.lessCharged', { sum, charged: formatDop(chargedBeforeDop) })
    : sum;
}

function explain({ reason, arithmetic }: WalletTx) {
  if (reason === 'acceptance' || reason === 'extra')
    return arithmetic && writeArithmetic(arithmetic);
  return t(`wallet.why.${reason}`);
}

export function TransactionRow({
  transaction,
  onPress,
}: {
  transaction: WalletTx;
  onPress?: () => void;
}) {
  useTranslation();
  const { type, reason, status, amountDop, balanceAfterDop, requestTitle } =
    transaction;
  const isCredit = status === 'succeeded' && amountDop > 0;
  return (
    <Panel onPress={onPress}>
      <Row gap="md" top>
        <Glyph name={TYPE_GLYPHS[type]} size={24} color="inkSoft" />
        <Column fill gap="none">
          <Row wrap top gap="xs" style={sheet.head}>
            <AppText variant="strong" style={sheet.reason}>
              {t(`transaction.${reason}`)}
            </AppText>
            <AppText
              variant="amount"
              color={
                isCredit ? 'green' : status === 'succeeded' ? 'ink' : 'inkFaint'
              }
              style={status === 'failed' && sheet.struck}
            >
              {`${isCredit ? '+' : ''}${formatDop(amountDop)}`}
            </AppText>
          </Row>
          <AppText variant="detail" color="inkSoft">
            {joinFacts(explain(transaction), requestTitle)}
          </AppText>
          <Row apart wrap gap="xs">
            <AppText variant="detail" color="inkFaint">
              {writeHour(movedAt(transaction))}
            </AppText>
            {balanceAfterDop !== null && (
              <AppText variant="detail" color="inkFaint">
                {t('wallet.balanceAfter', {
                  amount: formatDop(balanceAfterDop),
                })}
              </AppText>
            )}
            {status !== 'succeeded' && (
              <Chip
                tone={status === 'pending' ? 'amber' : 'grey'}
                label={t(`wallet.${status}`)}
              />
            )}
          </Row>
        </Column>
      </Row>
    </Panel>
  );
}

const sheet = StyleSheet.create({
  head: { justifyContent: 'flex-end' },
  reason: roomForText(70),
  struck: { textDecorationLine: 'line-through' },
});
