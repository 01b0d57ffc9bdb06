import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorState} from './components/ErrorState';
import {AdminSessionProvider} from './context/AdminSessionContext';
import {CartProvider} from './context/CartContext';
import {DataProvider} from './context/DataContext';
import {PasswordGuardProvider} from './context/PasswordGuardContext';
import {PlatformContext} from './context/PlatformContext';
import {PreferencesProvider} from './context/PreferencesContext';
import {PresentationProvider} from './context/PresentationProvider';
import {QueryProvider} from './context/QueryProvider';
import {ToastProvider} from './context/ToastContext';
import {useDeviceDb} from './hooks/useDeviceDb';
import {RootNavigator} from './navigation/RootNavigator';
import type {Platform} from './platform/types';
import {LaunchScreen} from './screens/launch/LaunchScreen';

interface AppProps {
  platform: Platform;
}

function AppContent({platform}: AppProps): ReactElement {
  const device = useDeviceDb(platform);
  if (device.status !== 'ready') {
    return (
      <PresentationProvider>
        <LaunchScreen>
          {device.status === 'error' && <ErrorState error={device.error} onRetry={device.retry} />}
        </LaunchScreen>
      </PresentationProvider>
    );
  }
  return (
    <PreferencesProvider deviceDb={device.db} initialPreferences={device.preferences}>
      <PasswordGuardProvider deviceDb={device.db}>
        <ToastProvider>
          <DataProvider>
            <QueryProvider>
              <AdminSessionProvider>
                <CartProvider>
                  <RootNavigator />
                </CartProvider>
              </AdminSessionProvider>
            </QueryProvider>
          </DataProvider>
        </ToastProvider>
      </PasswordGuardProvider>
    </PreferencesProvider>
  );
}

export function App({platform}: AppProps): ReactElement {
  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle="light-content" />
          <AppContent platform={platform} />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}
