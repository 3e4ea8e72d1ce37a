import type { ProviderQuote } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { roomForText } from '../../theme';
import { writeAge, writeDay } from '../../utils/dates';
import { hasVisitToday } from '../../utils/jobs/standing';
import { writeVehicle } from '../../utils/wording';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Flex';
import { QuoteStateChip } from './QuoteStateChip';

/** What was quoted and where it stands. */
export function QuoteHeading({
  quote,
  now,
}: {
  quote: ProviderQuote;
  now: Date;
}) {
  const { t } = useTranslation();
  const { request, timeline } = quote;
  const latest = timeline[timeline.length - 1];

  function standing() {
    if (quote.closedReason) return t(`closedReason.${quote.closedReason}`);
    if (quote.status === 'sent')
      return t('myQuotes.validUntil', {
        day: writeDay(quote.validUntil, 'longDay'),
      });
    return (
      latest &&
      `${t(`event.${latest.type}`)} · ${writeAge(latest.createdAt, now)}`
    );
  }

  return (
    <Column gap="xs">
      <Row apart wrap>
        <AppText variant="strong" color="inkSoft" style={sheet.subject}>
          {request.vehicle
            ? writeVehicle(request.vehicle)
            : t(`kind.${request.kind}`)}
        </AppText>
        {hasVisitToday(quote, now) ? (
          <Chip tone="blue" label={t('jobFacts.visitToday')} />
        ) : (
          <QuoteStateChip state={quote.status} />
        )}
      </Row>
      <AppText variant="headline" color="red">
        {request.title}
      </AppText>
      <AppText variant="detail" color="inkFaint">
        {standing()}
      </AppText>
    </Column>
  );
}

const sheet = StyleSheet.create({
  subject: roomForText(120),
});
