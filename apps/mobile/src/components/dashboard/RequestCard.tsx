import type { GeoPoint, PostedRequest } from '@cotiza/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isTextLarge } from '../../theme';
import { writeAge, writeDay } from '../../utils/dates';
import { joinFacts, writeDistance, writeVehicle } from '../../utils/wording';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Flex';
import { Divider, Panel } from '../ui/Panel';
import { KindTile } from './KindTile';

interface Props {
  request: PostedRequest;
  from: GeoPoint | null;
  now: Date;
  progress?: 'drafted' | 'quoted';
  /** Without it, the card is the summary at the head of the request's own screen. */
  onPress?: () => void;
}

export function RequestCard({ request, from, now, progress, onPress }: Props) {
  const { t } = useTranslation();
  const { items, vehicle, deadline } = request;
  const facts = joinFacts(
    items.length > 0 && t('common.items', { count: items.length }),
    vehicle
      ? writeVehicle(vehicle)
      : items.length === 0 && t(`specialty.${request.specialty}`),
    request.areaLabel,
    deadline && t('request.deadline', { day: writeDay(deadline) }),
  );
  return (
    <Panel look={onPress ? 'card' : 'summary'} onPress={onPress}>
      <Row gap="md" top>
        {!isTextLarge() && <KindTile request={request} />}
        <Column fill gap="none">
          <Row apart wrap gap="xs">
            <AppText variant="strong" color="inkSoft">
              {t(`kind.${request.kind}`)}
            </AppText>
            <AppText variant="detail" color="inkFaint">
              {writeAge(request.createdAt, now)}
            </AppText>
          </Row>
          <AppText variant="headline" color="red" numberOfLines={onPress && 3}>
            {request.title}
          </AppText>
          <AppText variant="detail" color="inkFaint">
            {facts}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <Row wrap gap="xs">
        {progress && (
          <Chip
            tone={progress === 'quoted' ? 'green' : 'amber'}
            label={t(`feed.${progress}`)}
          />
        )}
        {request.siteVisit && (
          <Chip
            tone="blue"
            icon="calendar-clock"
            label={t('feed.wantsVisit')}
          />
        )}
        {request.fulfilment.map(way => (
          <Chip key={way} label={t(`fulfilment.${way}`)} />
        ))}
        <Row wrap style={sheet.figures}>
          {from && (
            <AppText variant="strong" color="red">
              {writeDistance(from, request)}
            </AppText>
          )}
          <AppText variant="detail" color="inkFaint">
            {t('feed.quotes', { count: request.quoteCount })}
          </AppText>
        </Row>
      </Row>
    </Panel>
  );
}

const sheet = StyleSheet.create({
  figures: { marginLeft: 'auto', flexShrink: 1 },
});
