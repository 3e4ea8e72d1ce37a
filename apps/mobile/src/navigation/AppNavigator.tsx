import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { QuoteEditorScreen } from '../screens/QuoteEditorScreen';
import { QuoteItemsScreen } from '../screens/QuoteItemsScreen';
import { QuoteRecordScreen } from '../screens/QuoteRecordScreen';
import { RequestDetailScreen } from '../screens/RequestDetailScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { MainTabs } from './MainTabs';
import { linking, type StackRoutes } from './routes';

const Screens = createNativeStackNavigator<StackRoutes>();

/** `children` draw nothing, but may navigate. */
export function AppNavigator({ children }: { children: ReactNode }) {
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
      </Screens.Navigator>
      {children}
    </NavigationContainer>
  );
}
