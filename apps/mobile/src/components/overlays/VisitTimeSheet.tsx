import {
  dayOf,
  daysAfter,
  hasStarted,
  instantOn,
  overlaps,
  type Day,
  type VisitWindow,
} from '@cotiza/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { halfRow, space } from '../../theme';
import { writeHours, writeRelativeDay } from '../../utils/dates';
import { AppText } from '../ui/AppText';
import { ChoiceChip } from '../ui/ChoiceChip';
import { Column, Row } from '../ui/Flex';
import { BottomSheet } from './BottomSheet';

export interface BookedVisit extends VisitWindow {
  title: string;
}

interface Props {
  visible: boolean;
  now: Date;
  /** The shop's other visits, to warn of a clash. */
  booked: readonly BookedVisit[];
  chosen?: readonly VisitWindow[];
  onPick: (window: VisitWindow) => void;
  onClose: () => void;
  footer?: ReactNode;
}

const DAYS_AHEAD = 21;
const START_HOURS = [8, 10, 12, 14, 16, 18];
const WINDOW_HOURS = 2;

const windowsOn = (day: Day, now: Date) =>
  START_HOURS.map(hour => ({
    startsAt: instantOn(day, hour).toISOString(),
    endsAt: instantOn(day, hour + WINDOW_HOURS).toISOString(),
  })).filter(window => !hasStarted(window, now));

/** A day and then its hours: two taps, or one for the first day. */
export function VisitTimeSheet({
  visible,
  now,
  booked,
  chosen = [],
  onPick,
  onClose,
  footer,
}: Props) {
  const { t } = useTranslation();
  const days = Array.from({ length: DAYS_AHEAD }, (_, ahead) =>
    daysAfter(dayOf(now), ahead),
  ).filter(day => windowsOn(day, now).length > 0);
  const [picked, setPicked] = useState<Day>();
  const day = days.find(other => other === picked) ?? days[0] ?? dayOf(now);

  return (
    <BottomSheet
      visible={visible}
      title={t('visitTimes.title')}
      onClose={onClose}
      footer={footer}
    >
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('visitTimes.day')}
        style={sheet.edgeToEdge}
        contentContainerStyle={sheet.days}
      >
        {days.map(other => (
          <ChoiceChip
            key={other}
            role="radio"
            label={writeRelativeDay(other, now)}
            icon={
              chosen.some(window => dayOf(window.startsAt) === other)
                ? 'check'
                : undefined
            }
            chosen={other === day}
            onPress={() => setPicked(other)}
          />
        ))}
      </ScrollView>
      <AppText variant="detail" color="inkFaint">
        {t('visitTimes.hours')}
      </AppText>
      <Row wrap top style={sheet.hours}>
        {windowsOn(day, now).map(window => {
          const clash = booked.find(visit => overlaps(visit, window));
          return (
            <Column key={window.startsAt} gap="xs" style={sheet.window}>
              <ChoiceChip
                label={writeHours(window)}
                icon={clash && 'alert-outline'}
                chosen={chosen.some(other => overlaps(other, window))}
                onPress={() => onPick(window)}
              />
              {clash && (
                <AppText variant="detail" color="orange" numberOfLines={3}>
                  {t('visitTimes.clash', { title: clash.title })}
                </AppText>
              )}
            </Column>
          );
        })}
      </Row>
    </BottomSheet>
  );
}

const sheet = StyleSheet.create({
  // The day that is cut off at the edge shows that there are more.
  edgeToEdge: { marginHorizontal: -space.lg },
  days: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.xs },
  hours: { minHeight: 148, alignContent: 'flex-start' },
  window: halfRow,
});
