import { LIMITS, SANTO_DOMINGO } from '@cotiza/domain';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedControls } from '../components/dashboard/FeedControls';
import { RequestCard } from '../components/dashboard/RequestCard';
import { EmptyView } from '../components/layout/EmptyView';
import { LoadingView } from '../components/layout/LoadStates';
import { PagedList } from '../components/layout/PagedList';
import { ScreenFrame, ScrollBody } from '../components/layout/ScreenFrame';
import { TabHead } from '../components/layout/TabHead';
import { FeedFilterSheet } from '../components/overlays/FeedFilterSheet';
import { PlaceSheet } from '../components/overlays/PlaceSheet';
import { ActionButton } from '../components/ui/ActionButton';
import { GlyphButton } from '../components/ui/GlyphButton';
import { useSession } from '../context/SessionContext';
import { useNotices } from '../hooks/useAccount';
import { useRequestProgress } from '../hooks/useDrafts';
import { useFeed } from '../hooks/useFeed';
import { useChoosePlace, useFeedPlace, useLocating } from '../hooks/usePlace';
import { useNow } from '../hooks/useSettings';
import type { TabProps } from '../navigation/routes';
import { usePhoneDispatch, usePhoneState, usePhoneStore } from '../store';
import {
  NO_FILTERS,
  preferencesChanged,
  type FeedChoices,
  type FeedPlace,
} from '../store/preferences';

interface FeedProps {
  place: FeedPlace;
  choices: FeedChoices;
  onChoose: (choices: FeedChoices) => void;
  onOpen: (requestId: string) => void;
}

function RequestFeed({ place, choices, onChoose, onOpen }: FeedProps) {
  const { t } = useTranslation();
  const now = useNow();
  const feed = useFeed(
    useMemo(
      () => ({ ...choices, lat: place.lat, lng: place.lng }),
      [choices, place.lat, place.lng],
    ),
    now,
  );
  const progressOf = useRequestProgress();
  const wider = Math.min(
    LIMITS.maxRadiusKm,
    Math.max(choices.radius * 2, NO_FILTERS.radius),
  );
  const empty = (
    <EmptyView
      icon="map-search-outline"
      title={t('feed.emptyTitle')}
      text={t('feed.emptyText', { radius: choices.radius })}
    >
      {wider > choices.radius && (
        <ActionButton
          label={t('feed.widen', { radius: wider })}
          onPress={() => onChoose({ ...choices, radius: wider })}
        />
      )}
      {choices.fulfilment.length + choices.specialty.length > 0 && (
        <ActionButton
          look="outlined"
          label={t('feed.clearFilters')}
          onPress={() => onChoose({ ...NO_FILTERS, radius: choices.radius })}
        />
      )}
    </EmptyView>
  );
  return (
    <PagedList
      source={feed}
      empty={feed.isRestarting ? <LoadingView /> : empty}
      renderItem={request => (
        <RequestCard
          request={request}
          from={place}
          now={now}
          progress={progressOf(request.id)}
          onPress={() => onOpen(request.id)}
        />
      )}
    />
  );
}

export function NearbyRequestsScreen({
  navigation,
}: TabProps<'NearbyRequests'>) {
  const { t } = useTranslation();
  const store = usePhoneStore();
  const dispatch = usePhoneDispatch();
  const { isSignedIn } = useSession();
  const notices = useNotices().firstPage;
  const place = useFeedPlace();
  const choosePlace = useChoosePlace();
  const locating = useLocating();
  const choices = usePhoneState(
    state => state.preferences.filters ?? NO_FILTERS,
  );
  const choose = (filters: FeedChoices) =>
    void dispatch(preferencesChanged({ filters }));
  const [sheet, setSheet] = useState<'place' | 'filters' | null>(null);

  const { locate } = locating;
  useEffect(() => {
    const lastPlace = () => store.getState().preferences.place;
    const followsPhone = () => lastPlace()?.followsPhone ?? true;
    if (followsPhone())
      void locate({ quietly: Boolean(lastPlace()) }).then(
        found => found && followsPhone() && choosePlace(found, true),
      );
  }, [store, locate, choosePlace]);

  const bell = isSignedIn && (
    <GlyphButton
      icon="bell-outline"
      color="ink"
      label={t('feed.notifications')}
      count={notices && notices.unreadCount + notices.newRequestCount}
      onPress={() => navigation.navigate('Notices')}
    />
  );
  const isAbroad = locating.state === 'abroad';

  return (
    <ScreenFrame
      head={
        <TabHead title={t('feed.title')} action={bell}>
          {place && (
            <FeedControls
              place={place.name}
              choices={choices}
              onPlace={() => setSheet('place')}
              onFilters={() => setSheet('filters')}
            />
          )}
        </TabHead>
      }
    >
      {place ? (
        <RequestFeed
          place={place}
          choices={choices}
          onChoose={choose}
          onOpen={requestId =>
            navigation.navigate('RequestDetail', { requestId })
          }
        />
      ) : (
        <ScrollBody>
          <EmptyView
            icon="map-marker-question-outline"
            title={t(isAbroad ? 'feed.abroadTitle' : 'feed.deniedTitle')}
            text={t(
              isAbroad
                ? 'feed.abroadText'
                : locating.state === 'unknown'
                  ? 'feed.deniedText'
                  : 'feed.locating',
            )}
          >
            <ActionButton
              label={t('feed.choosePlace')}
              onPress={() => setSheet('place')}
            />
            <ActionButton
              look="outlined"
              label={t('feed.showCapital')}
              onPress={() => choosePlace(SANTO_DOMINGO, false)}
            />
          </EmptyView>
        </ScrollBody>
      )}
      <PlaceSheet
        visible={sheet === 'place'}
        locating={locating}
        onChoose={choosePlace}
        onClose={() => setSheet(null)}
      />
      <FeedFilterSheet
        visible={sheet === 'filters'}
        applied={choices}
        cleared={NO_FILTERS}
        onApply={choose}
        onClose={() => setSheet(null)}
      />
    </ScreenFrame>
  );
}
