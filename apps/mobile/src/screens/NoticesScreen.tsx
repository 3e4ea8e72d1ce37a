import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../components/layout/EmptyView';
import { PagedList } from '../components/layout/PagedList';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { TopBar } from '../components/layout/TopBar';
import { LinkPanel } from '../components/ui/LinkPanel';
import { useMarkNoticesRead, useNotices } from '../hooks/useAccount';
import { useNow } from '../hooks/useSettings';
import type { ScreenProps } from '../navigation/routes';
import { writeAge } from '../utils/dates';
import { joinFacts } from '../utils/wording';

export function NoticesScreen({ navigation }: ScreenProps<'Notices'>) {
  const { t } = useTranslation();
  const now = useNow();
  const notices = useNotices();
  const markRead = useMarkNoticesRead();
  const newRequests = notices.firstPage?.newRequestCount ?? 0;

  // On leaving, so that what is new stays marked while it is being read; and only what was shown.
  const markShownRead = useEffectEvent(
    () => notices.items && markRead({ upToId: notices.items[0]?.id ?? '0' }),
  );
  useEffect(() => () => markShownRead(), []);

  return (
    <ScreenFrame head={<TopBar title={t('feed.notifications')} />}>
      <PagedList
        source={notices}
        header={
          newRequests > 0 && (
            <LinkPanel
              icon="map-marker-radius"
              title={t('notices.newRequests', { count: newRequests })}
              onPress={() =>
                navigation.popTo('Tabs', { screen: 'NearbyRequests' })
              }
            />
          )
        }
        empty={
          <EmptyView
            icon="bell-outline"
            title={t('notices.empty')}
            text={t('notices.emptyText')}
          />
        }
        renderItem={({ type, read, requestTitle, quoteId, createdAt }) => (
          <LinkPanel
            icon={read ? 'bell-outline' : 'bell-badge'}
            title={t(`event.${type}`)}
            detail={joinFacts(
              !read && t('notices.unread'),
              requestTitle,
              writeAge(createdAt, now),
            )}
            onPress={() => navigation.navigate('QuoteRecord', { quoteId })}
          />
        )}
      />
    </ScreenFrame>
  );
}
