import {
  isUnderWay,
  type ProviderQuote,
  type SiteVisit,
  type VisitState,
} from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { writeWindow } from '../../utils/dates';
import type { RemotePhoto } from '../../utils/jobs/forms';
import { isOver, timeOf } from '../../utils/jobs/standing';
import { joinFacts, wordedFor } from '../../utils/wording';
import { PhotoStrip } from '../dashboard/PhotoStrip';
import { ActionButton, type ButtonAction } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Chip, type ChipTone } from '../ui/Chip';
import { Column, Row } from '../ui/Flex';
import { Panel } from '../ui/Panel';

interface Props {
  quote: ProviderQuote;
  visit: SiteVisit;
  photos: readonly RemotePhoto[];
  now: Date;
  actions: readonly ButtonAction[];
}

const TONES: Record<VisitState, ChipTone> = {
  proposed: 'amber',
  scheduled: 'blue',
  done: 'green',
  no_show: 'orange',
  cancelled: 'grey',
};

function adviceOn(visit: SiteVisit, now: Date) {
  const time = timeOf(visit);
  if (visit.status === 'proposed') return 'visit.agreeByPhone';
  if (visit.status === 'no_show') return 'visit.afterNoShow';
  if (visit.status === 'scheduled' && time && isOver(time, now))
    return 'visit.overdue';
  return undefined;
}

export function VisitPanel({ quote, visit, photos, now, actions }: Props) {
  const { t } = useTranslation();
  const time = timeOf(visit);
  const isOffer = quote.acceptedAt === null;
  const advice = isUnderWay(quote.status) && adviceOn(visit, now);
  return (
    <Panel>
      <Column gap="none">
        <Row apart wrap>
          <AppText variant="strong" role="heading">
            {t('line.visit')}
          </AppText>
          {!isOffer && (
            <Chip
              tone={TONES[visit.status]}
              label={t(`visitState.${visit.status}`)}
            />
          )}
        </Row>
        {time && <AppText variant="headline">{writeWindow(time)}</AppText>}
        <AppText variant="detail" color="inkFaint">
          {joinFacts(
            t(`visitTimes.${visit.place}`),
            visit.feeCredited &&
              Boolean(quote.visitFeeDop) &&
              t('visit.feeCredited', wordedFor(quote.request)),
          )}
        </AppText>
      </Column>
      {isOffer && visit.windows.length > 0 && (
        <Row wrap gap="xs" role="group" aria-label={t('visit.offered')}>
          {visit.windows.map(window => (
            <Chip key={window.startsAt} label={writeWindow(window)} />
          ))}
        </Row>
      )}
      {advice && <AppText color="inkSoft">{t(advice)}</AppText>}
      {visit.findings ? (
        <AppText color="inkSoft" selectable>
          {visit.findings}
        </AppText>
      ) : null}
      <PhotoStrip photos={photos} />
      {actions.length > 0 && (
        <Row wrap>
          {actions.map((action, index) => (
            <View
              key={action.label}
              style={[
                sheet.action,
                index === 0 && actions.length > 2 && sheet.whole,
              ]}
            >
              <ActionButton look="small" {...action} />
            </View>
          ))}
        </Row>
      )}
    </Panel>
  );
}

const sheet = StyleSheet.create({
  action: { flexGrow: 1, maxWidth: '100%' },
  whole: { width: '100%' },
});
