import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { RealtimeBridge } from './src/context/RealtimeBridge';
import { SessionProvider } from './src/context/SessionContext';
import { ToastProvider } from './src/context/ToastContext';
import { useStartUp } from './src/hooks/useStartUp';
import { AppNavigator } from './src/navigation/AppNavigator';
import { queryClient } from './src/services/queryCache';

export function App() {
  const started = useStartUp();
  if (!started) return null;
  return (
    <SafeAreaProvider>
      <StoreProvider store={started.store}>
        <QueryClientProvider client={queryClient}>
          <SessionProvider storedToken={started.token}>
            <ToastProvider>
              <StatusBar style="dark" />
              <AppNavigator>
                <RealtimeBridge />
              </AppNavigator>
            </ToastProvider>
          </SessionProvider>
        </QueryClientProvider>
      </StoreProvider>
    </SafeAreaProvider>
  );
}
