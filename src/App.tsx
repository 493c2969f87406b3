import type { InitialState } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { TapShield } from './components/controls/TapShield';
import { Toast } from './components/feedback/Toast';
import { useAppliedTheme } from './hooks/device/useAppliedTheme';
import { useDaySheetSync } from './hooks/sync/useDaySheetSync';
import { useErasureSync } from './hooks/sync/useErasureSync';
import { useLocaleSync } from './hooks/sync/useLocaleSync';
import { useOfflineSync } from './hooks/sync/useOfflineSync';
import { usePushRegistration } from './hooks/sync/usePushRegistration';
import { SendEventContext } from './hooks/sync/useSendEvent';
import { useSessionRevocation } from './hooks/session/useSessionRevocation';
import { useThemeSync } from './hooks/sync/useThemeSync';
import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import { ServicesContext, type Services } from './services/services';
import { createLiveUpdates, type LiveUpdates } from './store/liveUpdates';
import { replaceCachedResponses } from './store/offline/replaceCachedResponses';
import { createAppStore, useAppSelector, useAppStore } from './store/store';
import { ThemeContext } from './theme/theme';
import { fontSources } from './theme/typography';
import { useAppliedLocale } from './hooks/device/useAppliedLocale';
import { LocaleContext } from './i18n/localeContext';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  initialNavigationState?: InitialState;
}

export function App({ services, initialNavigationState }: AppProps): ReactNode {
  const [store] = useState(() => createAppStore(services));
  const [liveUpdates] = useState(() =>
    createLiveUpdates(store, services.apiBaseUrl),
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={store}>
              <StartupGate>
                <StartedApp liveUpdates={liveUpdates}>
                  <RootNavigator initialState={initialNavigationState} />
                </StartedApp>
              </StartupGate>
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/**
 * Keeps the splash screen up until rehydration, so the first frame has the persisted
 * session and theme.
 */
function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isRehydrated = useAppSelector((state) => state.isRehydrated);
  return isRehydrated && (areFontsLoaded || fontError) ? children : null;
}

/** A separate component, so that a change in these hooks' state re-renders nothing else. */
function BackgroundSync(): ReactNode {
  useDaySheetSync();
  useErasureSync();
  useLocaleSync();
  useOfflineSync();
  usePushRegistration();
  useSessionRevocation();
  useThemeSync();
  return null;
}

function StartedApp({
  liveUpdates,
  children,
}: {
  liveUpdates: LiveUpdates;
  children: ReactNode;
}): ReactNode {
  const store = useAppStore();
  const theme = useAppliedTheme();
  const locale = useAppliedLocale();
  useEffect(() => liveUpdates.start(), [liveUpdates]);
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ThemeContext value={theme}>
      <LocaleContext value={locale}>
        <SendEventContext value={liveUpdates.sendEvent}>
          {/* Every screen starts with a dark header or an image. */}
          <StatusBar style="light" />
          <ErrorBoundary
            FallbackComponent={RecoveryScreen}
            onReset={() => replaceCachedResponses(store)}
          >
            <TapShield>{children}</TapShield>
          </ErrorBoundary>
          <Toast />
          <BackgroundSync />
        </SendEventContext>
      </LocaleContext>
    </ThemeContext>
  );
}
