import type { EventType, ProviderQuote } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { writeMoment } from '../../utils/dates';
import { joinFacts } from '../../utils/wording';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { Glyph } from '../ui/Glyph';
import { Panel } from '../ui/Panel';

const MARKS = {
  step: { name: 'check-circle', color: 'green' },
  trouble: { name: 'alert-circle', color: 'orange' },
  end: { name: 'close-circle', color: 'inkFaint' },
} as const;

const UNUSUAL: Partial<Record<EventType, keyof typeof MARKS>> = {
  quote_disputed: 'trouble',
  visit_no_show: 'trouble',
  quote_withdrawn: 'end',
  quote_lost: 'end',
  quote_expired: 'end',
  quote_cancelled: 'end',
  quote_voided: 'end',
  visit_cancelled: 'end',
  extra_declined: 'end',
  extra_withdrawn: 'end',
  extra_expired: 'end',
};

/** The quote, its visit and its extras as one story. */
export function TimelinePanel({ quote }: { quote: ProviderQuote }) {
  const { t } = useTranslation();
  return (
    <Panel>
      {quote.timeline.map(({ type, extraId, createdAt }, index) => (
        <Row key={index} top accessible testID="event">
          <Glyph size={18} {...MARKS[UNUSUAL[type] ?? 'step']} />
          <Column fill gap="none">
            <AppText>{t(`event.${type}`)}</AppText>
            <AppText variant="detail" color="inkFaint">
              {joinFacts(
                writeMoment(createdAt),
                quote.extras.find(({ id }) => id === extraId)?.title,
              )}
            </AppText>
          </Column>
        </Row>
      ))}
    </Panel>
  );
}
