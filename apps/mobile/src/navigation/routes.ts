import type { QuoteTab } from '@cotiza/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  LinkingOptions,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { EditorTarget } from '../utils/drafts/draft';

export type TabRoutes = {
  NearbyRequests: undefined;
  MyQuotes: { tab?: QuoteTab } | undefined;
  Wallet: undefined;
  Account: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  RequestDetail: { requestId: string };
  QuoteEditor: EditorTarget;
  QuoteRecord: { quoteId: string };
  QuoteItems: { quoteId: string; picking?: boolean };
  /** With `requestId`, a quote is waiting to be sent and a new account may be made. */
  SignIn: { requestId?: string };
  /** With `shortfallDop`, a send is waiting for this much. */
  TopUp: { shortfallDop?: number };
  Notices: undefined;
  Reviews: undefined;
  EditBusiness: undefined;
  AlertSettings: undefined;
  MyReports: undefined;
  Referrals: undefined;
  CloseAccount: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;
export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with its declaration
    interface RootParamList extends StackRoutes {}
  }
}

/** The same paths serve the browser's address bar and links such as cotiza://app/requests/<id>. */
export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['cotiza://'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          NearbyRequests: '',
          MyQuotes: 'quotes',
          Wallet: 'wallet',
          Account: 'profile',
        },
      },
      RequestDetail: 'requests/:requestId',
      QuoteEditor: 'requests/:requestId/quote',
      QuoteRecord: 'quotes/:quoteId',
      QuoteItems: {
        path: 'quotes/:quoteId/items',
        parse: { picking: Boolean },
      },
      SignIn: 'sign-in',
      TopUp: { path: 'top-up', parse: { shortfallDop: Number } },
      Notices: 'notifications',
      Reviews: 'profile/reviews',
      EditBusiness: 'profile/business',
      AlertSettings: 'profile/alerts',
      MyReports: 'profile/reports',
      Referrals: 'profile/referrals',
      CloseAccount: 'profile/delete',
    },
  },
};
