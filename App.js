import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ErrorBoundary } from './src/components/ErrorBoundary.js';
import { ScreenSizeProvider } from './src/components/ScreenSize.js';
import { createTapGuard, TapGuardContext } from './src/components/tapGuard.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { CrashScreen } from './src/screens/fallback/CrashScreen.js';
import { UpdateRequiredScreen } from './src/screens/fallback/UpdateRequiredScreen.js';
import { ServicesContext } from './src/services/ServicesContext.js';
import { createAppStore } from './src/store/createAppStore.js';
import { StoreContext } from './src/store/StoreContext.js';
import { colors } from './src/theme/colors.js';
import { FONT_FILES } from './src/theme/typography.js';

/** Creates the store, loads it, and writes what is outstanding whenever the user leaves the app. */
function useAppStore(services) {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    const { loadStoredData, completeDeletion, flushWrites } = store.actions;
    loadStoredData();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') return;
      completeDeletion();
      flushWrites();
    });
    return () => subscription.remove();
  }, [store]);

  return store;
}

function Screens({ isSchemaNewer, onError }) {
  const [tapGuard] = useState(createTapGuard);
  return (
    <ScreenSizeProvider>
      <TapGuardContext value={tapGuard}>
        <ErrorBoundary fallback={CrashScreen} onError={onError}>
          {isSchemaNewer ? <UpdateRequiredScreen /> : <RootNavigator />}
        </ErrorBoundary>
      </TapGuardContext>
    </ScreenSizeProvider>
  );
}

export default function App({ services }) {
  const store = useAppStore(services);
  const loadStatus = useStore(store, (state) => state.loadStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  // After a font error the app is still usable in the system font.
  const isReady = loadStatus !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (!isReady) return;
    if (fontError) services.logError('useFonts', fontError);
    services.hideSplashScreen();
    // The files are in the cache directory; after a failure, the next start deletes them.
    services.deleteSharedFiles().catch((error) => services.logError('deleteSharedFiles', error));
  }, [isReady, fontError, services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreContext value={store}>
            {isReady && (
              <Screens
                isSchemaNewer={loadStatus === 'newerSchema'}
                onError={(error) => services.logError('Rendering', error)}
              />
            )}
          </StoreContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.screen },
});
