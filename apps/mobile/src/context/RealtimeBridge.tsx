import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect } from 'react';
import type { StackRoutes } from '../navigation/routes';
import { haptics } from '../services/haptics';
import { localPushChannel } from '../services/pushChannel';
import { keys, refresh } from '../services/queryCache';
import { openSocket } from '../services/socket';
import { usePhoneStore } from '../store';
import { useSession } from './SessionContext';
import { useToast } from './ToastContext';

const FEED_REFRESH_GAP_MS = 5000;

/** In a busy city requests come faster than a poor signal can fetch the feed. */
function spacedFeedRefresh() {
  let lastAt = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  function request() {
    clearTimeout(timer);
    timer = setTimeout(
      () => {
        lastAt = Date.now();
        refresh(keys.feed, keys.notices);
      },
      // A browser wraps a very negative delay round to one of days.
      Math.max(0, lastAt + FEED_REFRESH_GAP_MS - Date.now()),
    );
  }
  return { request, cancel: () => clearTimeout(timer) };
}

/** While signed in: refetches what the server says has changed, and shows its news as banners. */
export function RealtimeBridge() {
  const { token } = useSession();
  const store = usePhoneStore();
  const navigation = useNavigation();
  const showToast = useToast();

  useEffect(() => {
    if (!token) return;
    const { socket, close } = openSocket(token);
    const feedRefresh = spacedFeedRefresh();
    // Events are not replayed, so whatever happened during a gap is fetched.
    socket.on('connect', () =>
      refresh(
        keys.quotes,
        keys.wallet,
        keys.profile,
        keys.notices,
        keys.feed,
        keys.settings,
      ),
    );
    // The server drops a socket whose session has ended; the refetch then signs this phone out.
    socket.on(
      'disconnect',
      reason => reason === 'io server disconnect' && refresh(keys.profile),
    );
    socket.on('request:new', feedRefresh.request);
    socket.on('quote:status', ({ requestId }) =>
      refresh(
        keys.quotes,
        keys.notices,
        keys.profile,
        keys.wallet,
        keys.request(requestId),
      ),
    );
    socket.on('wallet:updated', () => refresh(keys.wallet, keys.profile));

    const push = localPushChannel(socket);
    push.onMessage(message => {
      if (!store.getState().preferences.bannersAllowed) return;
      const top = navigation.getState()?.routes.at(-1);
      // It would cover the price being typed. The bell counts it all the same.
      if (message.about === 'request' && top?.name === 'QuoteEditor') return;
      haptics.success();
      const text = t('alerts.tapToOpen');
      if (message.about === 'request') {
        showToast({
          title: t('alerts.newRequest'),
          text,
          icon: 'map-marker-radius',
          isMinor: true,
          onPress: () =>
            navigation.navigate('RequestDetail', {
              requestId: message.requestId,
            }),
        });
      } else {
        const { quoteId, event } = message;
        const isOpen =
          top?.name === 'QuoteRecord' &&
          (top.params as StackRoutes['QuoteRecord']).quoteId === quoteId;
        showToast({
          title: t(`event.${event}`),
          icon: 'bell-ring',
          ...(!isOpen && {
            text,
            onPress: () => navigation.navigate('QuoteRecord', { quoteId }),
          }),
        });
      }
    });
    void push.register();

    return () => {
      void push.unregister();
      feedRefresh.cancel();
      close();
    };
  }, [token, store, navigation, showToast]);

  return null;
}
