import {
  formatDop,
  LIMITS,
  parseAmount,
  toCentavos,
  toDop,
} from '@cotiza/domain';
import { newTopUpSchema } from '@cotiza/domain/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { halfRow } from '../../theme';
import { typedAmount } from '../../utils/drafts/draft';
import { ScreenFrame, ScrollBody } from '../layout/ScreenFrame';
import { TopBar } from '../layout/TopBar';
import { ActionButton } from '../ui/ActionButton';
import { AmountLine } from '../ui/AmountLine';
import { Callout, FailureCallout } from '../ui/Callout';
import { ChoiceChip } from '../ui/ChoiceChip';
import { Row } from '../ui/Flex';
import { Panel } from '../ui/Panel';
import { TextField } from '../ui/TextField';
import { TypingHelp } from '../ui/TypingHelp';

interface Props {
  initialDop: number | undefined;
  /** What a waiting send lacks. One top-up may not cover it. */
  shortfallDop: number | undefined;
  balanceDop: number | undefined;
  starting: { isPending: boolean; error: unknown };
  onPay: (amountDop: number) => void;
}

const USUAL_DOP = [500, 1000, 2000, 5000];

export function TopUpForm({
  initialDop,
  shortfallDop,
  balanceDop,
  starting,
  onPay,
}: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState(typedAmount(initialDop ?? null));
  const [isChecked, setChecked] = useState(false);
  const typed = parseAmount(text);
  const amountDop = typed.ok
    ? newTopUpSchema.safeParse({ amountDop: toDop(typed.value) }).data
        ?.amountDop
    : undefined;
  const range = t('topUp.range', {
    min: formatDop(LIMITS.minTopUpDop),
    max: formatDop(LIMITS.maxTopUpDop),
  });
  const debtDop = -Math.min(balanceDop ?? 0, 0);
  const pay = () => (amountDop ? onPay(amountDop) : setChecked(true));

  return (
    <ScreenFrame
      plain
      head={<TopBar title={t('topUp.title')} />}
      footer={
        <>
          <FailureCallout error={starting.error} />
          <ActionButton
            icon="credit-card-outline"
            label={t('topUp.pay')}
            busy={starting.isPending}
            onPress={pay}
          />
        </>
      }
    >
      <ScrollBody>
        {shortfallDop ? (
          <Callout
            text={t('topUp.forSend', { shortfall: formatDop(shortfallDop) })}
          />
        ) : (
          debtDop > 0 && (
            <Callout
              tone="warning"
              text={t('wallet.debt', { amount: formatDop(debtDop) })}
            />
          )
        )}
        <Row wrap role="radiogroup" aria-label={t('topUp.amount')}>
          {USUAL_DOP.map(dop => (
            <View key={dop} style={sheet.tile}>
              <ChoiceChip
                role="radio"
                label={formatDop(dop)}
                chosen={dop === amountDop}
                onPress={() => setText(typedAmount(dop))}
              />
            </View>
          ))}
        </Row>
        <TextField
          label={t('topUp.amount')}
          placeholder="RD$"
          value={text}
          onChangeText={setText}
          onSubmitEditing={pay}
          inputMode="decimal"
          selectTextOnFocus
          maxLength={20}
          hint={range}
          error={isChecked && typed.ok && !amountDop ? range : undefined}
        />
        <TypingHelp typed={isChecked ? typed : null} onChange={setText} />
        {balanceDop !== undefined && (
          <Panel look="inset">
            <AmountLine
              label={t('wallet.balance')}
              amount={toCentavos(balanceDop)}
            />
            {amountDop !== undefined && (
              <AmountLine
                isTotal
                label={t('send.balanceAfter')}
                amount={toCentavos(balanceDop) + toCentavos(amountDop)}
              />
            )}
          </Panel>
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}

const sheet = StyleSheet.create({
  tile: halfRow,
});
