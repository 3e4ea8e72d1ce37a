import {
  allows,
  EXTRA_MOVES,
  formatDop,
  isUnderWay,
  type ExtraState,
  type ExtraWork,
  type ProviderQuote,
} from '@cotiza/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { roomForText, space, TOUCH_SIZE } from '../../theme';
import { writeMoment } from '../../utils/dates';
import { billOf } from '../../utils/jobs/bill';
import { takesExtras, whyNoExtraYet } from '../../utils/jobs/standing';
import { joinFacts } from '../../utils/wording';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Chip, type ChipTone } from '../ui/Chip';
import { Column, Row } from '../ui/Flex';
import { Glyph } from '../ui/Glyph';
import { Divider, Panel } from '../ui/Panel';
import { SectionHead } from '../ui/SectionHead';
import { Touchable } from '../ui/Touchable';
import { BillView } from './BillView';

interface Props {
  quote: ProviderQuote;
  hasDraft: boolean;
  onPropose: () => void;
  onWithdraw: (extra: ExtraWork) => void;
}

const TONES: Record<ExtraState, ChipTone> = {
  pending: 'amber',
  approved: 'green',
  declined: 'red',
  withdrawn: 'grey',
  expired: 'grey',
};

function ExtraPanel({
  extra,
  onWithdraw,
}: {
  extra: ExtraWork;
  onWithdraw?: () => void;
}) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { lines, labourDop, estDays, status } = extra;
  return (
    <Panel>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={sheet.summary}
      >
        <Column fill gap="xs">
          <Row wrap top gap="none" style={sheet.line}>
            <AppText variant="strong" style={sheet.title}>
              {extra.title}
            </AppText>
            <AppText variant="amount">{formatDop(extra.totalDop)}</AppText>
          </Row>
          <Row wrap top gap="none" style={sheet.line}>
            <AppText variant="detail" color="inkFaint" style={sheet.grows}>
              {joinFacts(
                lines.length > 0 && t('common.items', { count: lines.length }),
                Boolean(labourDop) && t('line.labour'),
                Boolean(estDays) && t('common.days', { count: estDays ?? 0 }),
                extra.partial && t('common.partial'),
              )}
              {status === 'pending' &&
                `\n${t('extras.expires', { moment: writeMoment(extra.expiresAt) })}`}
            </AppText>
            <Chip tone={TONES[status]} label={t(`extraState.${status}`)} />
          </Row>
        </Column>
        <Glyph
          name={isOpen ? 'chevron-up' : 'chevron-down'}
          size={20}
          color="inkFaint"
        />
      </Touchable>
      {isOpen && (
        <>
          <Divider />
          <BillView bill={billOf(extra)} />
          {onWithdraw && (
            <ActionButton
              look="small"
              label={t('extras.withdraw')}
              onPress={onWithdraw}
            />
          )}
        </>
      )}
    </Panel>
  );
}

export function ExtrasSection({
  quote,
  hasDraft,
  onPropose,
  onWithdraw,
}: Props) {
  const { t } = useTranslation();
  const isOpen = takesExtras(quote);
  if (!isOpen && quote.extras.length === 0) return null;
  const obstacle = whyNoExtraYet(quote);
  const advice = obstacle ?? (quote.extras.length === 0 && t('extras.none'));
  return (
    <>
      <SectionHead title={t('editor.title.extra')}>
        {isOpen && (
          <ActionButton
            look="link"
            icon={hasDraft ? 'pencil-outline' : 'plus'}
            label={t(hasDraft ? 'extras.resume' : 'extras.propose')}
            disabled={obstacle !== undefined}
            onPress={onPropose}
          />
        )}
      </SectionHead>
      {isOpen && advice ? (
        <AppText variant="detail" color="inkFaint" style={sheet.advice}>
          {advice}
        </AppText>
      ) : null}
      {quote.extras.map(extra => (
        <ExtraPanel
          key={extra.id}
          extra={extra}
          onWithdraw={
            isUnderWay(quote.status) &&
            allows(EXTRA_MOVES.withdraw, extra.status)
              ? () => onWithdraw(extra)
              : undefined
          }
        />
      ))}
    </>
  );
}

const sheet = StyleSheet.create({
  summary: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  line: { justifyContent: 'flex-end', columnGap: space.sm },
  title: { flexGrow: 1 },
  grows: roomForText(110),
  advice: { paddingHorizontal: space.md },
});
