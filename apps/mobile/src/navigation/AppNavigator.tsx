import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useSession } from '../context/SessionContext';
import { AlertSettingsScreen } from '../screens/AlertSettingsScreen';
import { CloseAccountScreen } from '../screens/CloseAccountScreen';
import { EditBusinessScreen } from '../screens/EditBusinessScreen';
import { MyReportsScreen } from '../screens/MyReportsScreen';
import { NoticesScreen } from '../screens/NoticesScreen';
import { QuoteEditorScreen } from '../screens/QuoteEditorScreen';
import { QuoteItemsScreen } from '../screens/QuoteItemsScreen';
import { QuoteRecordScreen } from '../screens/QuoteRecordScreen';
import { ReferralsScreen } from '../screens/ReferralsScreen';
import { RequestDetailScreen } from '../screens/RequestDetailScreen';
import { ReviewsScreen } from '../screens/ReviewsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { TopUpScreen } from '../screens/TopUpScreen';
import { MainTabs } from './MainTabs';
import { linking, type StackRoutes } from './routes';

const Screens = createNativeStackNavigator<StackRoutes>();

/** `children` draw nothing, but may navigate. `getComponent` leaves a screen's code unread until it opens. */
export function AppNavigator({ children }: { children: ReactNode }) {
  const { isSignedIn } = useSession();
  return (
    <NavigationContainer
      linking={linking}
      documentTitle={{ formatter: () => 'Cotiza' }}
    >
      <Screens.Navigator
        screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
      >
        <Screens.Screen name="Tabs" component={MainTabs} />
        <Screens.Screen
          name="RequestDetail"
          getComponent={() => RequestDetailScreen}
        />
        <Screens.Screen
          name="QuoteEditor"
          getComponent={() => QuoteEditorScreen}
        />
        <Screens.Screen
          name="QuoteItems"
          getComponent={() => QuoteItemsScreen}
        />
        <Screens.Screen
          name="QuoteRecord"
          getComponent={() => QuoteRecordScreen}
        />
        <Screens.Screen name="SignIn" getComponent={() => SignInScreen} />
        {/* When a session ends, these leave the stack with it. */}
        {isSignedIn && (
          <Screens.Group>
            <Screens.Screen name="TopUp" getComponent={() => TopUpScreen} />
            <Screens.Screen name="Notices" getComponent={() => NoticesScreen} />
            <Screens.Screen name="Reviews" getComponent={() => ReviewsScreen} />
            <Screens.Screen
              name="EditBusiness"
              getComponent={() => EditBusinessScreen}
            />
            <Screens.Screen
              name="AlertSettings"
              getComponent={() => AlertSettingsScreen}
            />
            <Screens.Screen
              name="MyReports"
              getComponent={() => MyReportsScreen}
            />
            <Screens.Screen
              name="Referrals"
              getComponent={() => ReferralsScreen}
            />
            <Screens.Screen
              name="CloseAccount"
              getComponent={() => CloseAccountScreen}
            />
          </Screens.Group>
        )}
      </Screens.Navigator>
      {children}
    </NavigationContainer>
  );
}
