import { dayOf, type ProviderQuote, type VisitWindow } from '@cotiza/domain';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, roomForText, space } from '../../theme';
import { writeHour, writeRelativeDay } from '../../utils/dates';
import { isOver } from '../../utils/jobs/standing';
import { joinFacts, writeVehicle } from '../../utils/wording';
import { CallButton } from '../dashboard/ContactPanel';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { Touchable } from '../ui/Touchable';

type Appointment = VisitWindow & { quote: ProviderQuote };

interface Props {
  /** Soonest first. */
  visits: readonly Appointment[];
  now: Date;
  onOpen: (quote: ProviderQuote) => void;
}

const SHOWN_AT_FIRST = 4;

function AppointmentRow({
  visit,
  now,
  onOpen,
}: Omit<Props, 'visits'> & { visit: Appointment }) {
  const { t } = useTranslation();
  const { request, customerContact: contact, visit: details } = visit.quote;
  const isOverdue = isOver(visit, now);
  const [clock, half] = writeHour(visit.startsAt).split(' ');
  return (
    <Row gap="none" style={[sheet.row, isOverdue && sheet.overdue]}>
      <Touchable onPress={() => onOpen(visit.quote)} style={sheet.summary}>
        <Column gap="none">
          <AppText variant="total">
            {clock}
            <AppText variant="detail">{` ${half}`}</AppText>
          </AppText>
          <AppText variant="detail" color="inkFaint">
            {isOverdue
              ? writeRelativeDay(dayOf(visit.startsAt), now)
              : t('myQuotes.until', { hour: writeHour(visit.endsAt) })}
          </AppText>
        </Column>
        <Column gap="none" style={sheet.what}>
          <AppText variant="strong" numberOfLines={2}>
            {request.vehicle ? writeVehicle(request.vehicle) : request.title}
          </AppText>
          <AppText variant="detail" color="inkFaint" numberOfLines={2}>
            {joinFacts(
              details && t(`visitTimes.${details.place}`),
              details?.place === 'customer' ? request.areaLabel : contact?.name,
            )}
          </AppText>
        </Column>
      </Touchable>
      {contact && <CallButton contact={contact} />}
    </Row>
  );
}

/** The visits still to make or to record, by day. Today's are never folded away. */
export function VisitAgenda({ visits, now, onOpen }: Props) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = visits.filter(
    (visit, index) =>
      showsAll || index < SHOWN_AT_FIRST || dayOf(visit.startsAt) <= dayOf(now),
  );
  const headings = shown.map(visit =>
    isOver(visit, now)
      ? t('myQuotes.overdueVisits')
      : t('myQuotes.visitsOn', {
          day: writeRelativeDay(dayOf(visit.startsAt), now),
        }),
  );
  const heading = (text: string | undefined) => (
    <AppText
      variant="strong"
      color="inkSoft"
      role="heading"
      style={sheet.heading}
    >
      {text}
    </AppText>
  );
  return (
    <Column testID="agenda">
      {shown.map((visit, index) => (
        <Fragment key={visit.quote.id}>
          {headings[index] !== headings[index - 1] && heading(headings[index])}
          <AppointmentRow visit={visit} now={now} onOpen={onOpen} />
        </Fragment>
      ))}
      {shown.length < visits.length && (
        <ActionButton
          look="link"
          label={t('myQuotes.moreVisits', {
            count: visits.length - shown.length,
          })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {heading(t('myQuotes.underWay'))}
    </Column>
  );
}

const sheet = StyleSheet.create({
  heading: { paddingTop: space.xs },
  row: {
    paddingRight: space.md,
    borderRadius: radii.row,
    borderLeftWidth: 4,
    borderLeftColor: colors.blue,
    backgroundColor: colors.card,
  },
  overdue: { borderLeftColor: colors.orange },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    padding: space.md,
  },
  what: roomForText(120),
});
