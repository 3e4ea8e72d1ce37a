import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { TileTabBar } from '../components/layout/TileTabBar';
import type { GlyphName } from '../components/ui/Glyph';
import { useNotices, useProfile } from '../hooks/useAccount';
import { usePriceBook } from '../hooks/usePriceBook';
import { AccountScreen } from '../screens/AccountScreen';
import { MyQuotesScreen } from '../screens/MyQuotesScreen';
import { NearbyRequestsScreen } from '../screens/NearbyRequestsScreen';
import { WalletScreen } from '../screens/WalletScreen';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_GLYPHS: Record<keyof TabRoutes, GlyphName> = {
  NearbyRequests: 'map-marker-radius',
  MyQuotes: 'file-document-edit',
  Wallet: 'wallet',
  Account: 'store',
};

function MainTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const unread = useNotices().firstPage?.unreadCount ?? 0;
  const tiles = state.routes.map((route, index) => {
    const name = route.name as keyof TabRoutes;
    return {
      label: t(`tabs.${name}`),
      icon: TAB_GLYPHS[name],
      active: index === state.index,
      unread: name === 'MyQuotes' ? unread : 0,
      onPress: () => navigation.navigate(name, route.params),
    };
  });
  return <TileTabBar tiles={tiles} />;
}

export function MainTabs() {
  // Fetched ahead of need, so that prices and the balance are at hand when the signal is gone.
  usePriceBook();
  useProfile();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <MainTabBar {...props} />}
    >
      <Tabs.Screen name="NearbyRequests" component={NearbyRequestsScreen} />
      <Tabs.Screen name="MyQuotes" getComponent={() => MyQuotesScreen} />
      <Tabs.Screen name="Wallet" getComponent={() => WalletScreen} />
      <Tabs.Screen name="Account" getComponent={() => AccountScreen} />
    </Tabs.Navigator>
  );
}
