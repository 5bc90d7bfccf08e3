import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionContext } from './libs/hooks/useSession';
import { PendingShareProvider } from './libs/hooks/useSharedLinks';
import { useTheme } from './libs/theme';
import { i18n } from './locales';
import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryScreen } from './screens/Recovery/RecoveryScreen';
import { monitorConnectivity } from './services/connectivity.service';
import { configureHttpClient } from './services/http.service';
import { PlatformContext, type PlatformServices } from './services/platform';
import { SessionService } from './services/session.service';

export function App({ services }: { services: PlatformServices }) {
  const { isDark } = useTheme();
  const [session] = useState(() => new SessionService(services.tokenStorage));

  // Nothing sends a request before the session is restored.
  useEffect(() => {
    monitorConnectivity();
    configureHttpClient(services.apiUrl, session);
    session.restore();
  }, [services.apiUrl, session]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <I18nextProvider i18n={i18n}>
          <PlatformContext value={services}>
            <SessionContext value={session}>
              <PendingShareProvider>
                <ErrorBoundary FallbackComponent={RecoveryScreen}>
                  <RootNavigator />
                </ErrorBoundary>
              </PendingShareProvider>
            </SessionContext>
          </PlatformContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
