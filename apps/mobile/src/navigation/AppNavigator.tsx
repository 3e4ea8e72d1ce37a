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

/** `children` draw nothing, but may navigate. */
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
        <Screens.Screen name="RequestDetail" component={RequestDetailScreen} />
        <Screens.Screen name="QuoteEditor" component={QuoteEditorScreen} />
        <Screens.Screen name="QuoteItems" component={QuoteItemsScreen} />
        <Screens.Screen name="QuoteRecord" component={QuoteRecordScreen} />
        <Screens.Screen name="SignIn" component={SignInScreen} />
        {/* When a session ends, these leave the stack with it. */}
        {isSignedIn && (
          <Screens.Group>
            <Screens.Screen name="TopUp" component={TopUpScreen} />
            <Screens.Screen name="Notices" component={NoticesScreen} />
            <Screens.Screen name="Reviews" component={ReviewsScreen} />
            <Screens.Screen
              name="EditBusiness"
              component={EditBusinessScreen}
            />
            <Screens.Screen
              name="AlertSettings"
              component={AlertSettingsScreen}
            />
            <Screens.Screen name="MyReports" component={MyReportsScreen} />
            <Screens.Screen name="Referrals" component={ReferralsScreen} />
            <Screens.Screen
              name="CloseAccount"
              component={CloseAccountScreen}
            />
          </Screens.Group>
        )}
      </Screens.Navigator>
      {children}
    </NavigationContainer>
  );
}
