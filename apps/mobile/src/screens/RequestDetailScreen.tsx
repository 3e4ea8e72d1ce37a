import { statusAt, type PostedRequest } from '@cotiza/domain';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ClosedRequestCallout } from '../components/dashboard/ClosedRequestCallout';
import { PhotoStrip } from '../components/dashboard/PhotoStrip';
import { RequestCard } from '../components/dashboard/RequestCard';
import { VehiclePanel } from '../components/dashboard/VehiclePanel';
import { AwaitingScreen } from '../components/layout/AwaitingScreen';
import { StaleBanner } from '../components/layout/LoadStates';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { TopBar } from '../components/layout/TopBar';
import { AreaMap } from '../components/map/AreaMap';
import { ActionButton } from '../components/ui/ActionButton';
import { AppText } from '../components/ui/AppText';
import { Column, Row } from '../components/ui/Flex';
import { Panel } from '../components/ui/Panel';
import { SectionHead } from '../components/ui/SectionHead';
import { useRequestProgress } from '../hooks/useDrafts';
import { useRequest } from '../hooks/useFeed';
import { useFeedPlace } from '../hooks/usePlace';
import { ACTIVE_STATES, useQuoteList } from '../hooks/useQuotes';
import { useNow } from '../hooks/useSettings';
import type { ScreenProps } from '../navigation/routes';
import { photoAddress } from '../services/photos';
import { roomForText, space } from '../theme';
import { writeQuantity } from '../utils/wording';

function AreaSection({ request }: { request: PostedRequest }) {
  const { t } = useTranslation();
  return (
    <Column style={sheet.area}>
      <SectionHead title={t('request.area')}>
        <AppText variant="label">{request.areaLabel}</AppText>
      </SectionHead>
      <AreaMap point={{ lat: request.areaLat, lng: request.areaLng }} />
      <AppText variant="detail" color="inkFaint">
        {t('request.addressLater')}
      </AppText>
    </Column>
  );
}

export function RequestDetailScreen({
  navigation,
  route,
}: ScreenProps<'RequestDetail'>) {
  const { t } = useTranslation();
  const { requestId } = route.params;
  const now = useNow();
  const place = useFeedPlace();
  const source = useRequest(requestId);
  const request = source.data;
  const mine = useQuoteList({ requestId, status: ACTIVE_STATES }).items?.[0];
  const hasDraft = useRequestProgress()(requestId) === 'drafted';
  if (!request)
    return <AwaitingScreen title={t('request.title')} source={source} />;

  const action = mine ? (
    <ActionButton
      label={t('request.seeMyQuote')}
      onPress={() => navigation.navigate('QuoteRecord', { quoteId: mine.id })}
    />
  ) : (
    statusAt(request, now) === 'open' && (
      <ActionButton
        label={t(hasDraft ? 'request.resume' : 'request.quote')}
        onPress={() => navigation.navigate('QuoteEditor', { requestId })}
      />
    )
  );

  return (
    <ScreenFrame head={<TopBar title={t('request.title')} />} footer={action}>
      <FlashList
        data={request.items}
        keyExtractor={item => item.id}
        contentContainerStyle={sheet.content}
        ListHeaderComponent={
          <Column style={sheet.item}>
            <StaleBanner source={source} />
            <ClosedRequestCallout request={request} now={now} />
            <RequestCard request={request} from={place} now={now} />
            {request.vehicle && <VehiclePanel vehicle={request.vehicle} />}
            {request.description ? (
              <Panel>
                <AppText>{request.description}</AppText>
              </Panel>
            ) : null}
            <PhotoStrip
              photos={request.photos.map(url => ({ uri: photoAddress(url) }))}
            />
            {request.items.length > 0 && (
              <SectionHead
                title={t('common.items', { count: request.items.length })}
              />
            )}
          </Column>
        }
        renderItem={({ item }) => (
          <Panel style={sheet.item}>
            <Row apart top wrap>
              <AppText variant="strong" style={sheet.name}>
                {item.name}
              </AppText>
              <AppText color="inkSoft">{writeQuantity(item)}</AppText>
            </Row>
          </Panel>
        )}
        ListFooterComponent={<AreaSection request={request} />}
      />
    </ScreenFrame>
  );
}

const sheet = StyleSheet.create({
  content: { padding: space.lg },
  item: { marginBottom: 6 },
  name: roomForText(140),
  area: { marginTop: space.xs },
});
