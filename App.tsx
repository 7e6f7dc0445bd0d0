import { useFonts } from 'expo-font';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppThemeProvider } from './src/components/common/AppThemeProvider';
import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { TimerEffects } from './src/components/timers/TimerEffects';
import { usePersistence } from './src/hooks/usePersistence';
import { ServicesContext } from './src/hooks/useServices';
import { StoresContext } from './src/hooks/useStores';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/Services';
import { createStores } from './src/stores/createStores';
import { fontAssets } from './src/theme/fontAssets';

type AppProps = {
  services: Services;
  /** Called once the first screen has rendered. */
  onReady?: () => void;
};

export function App({ services, onReady }: AppProps) {
  const [stores] = useState(() => createStores(services));
  const isDataLoaded = usePersistence(stores);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = isDataLoaded && (areFontsLoaded || fontError !== null);

  function handleFirstScreen() {
    onReady?.();
    // The remaining collections can be large, so they load after the first screen is drawn.
    setTimeout(() => void stores.synchronizeStorage(), 0);
  }

  if (!isReady) return null;

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <TimerEffects />
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppThemeProvider>
              <ErrorBoundary onReset={stores.sheets.removeAllSheets}>
                <RootNavigator onReady={handleFirstScreen} />
              </ErrorBoundary>
            </AppThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoresContext>
    </ServicesContext>
  );
}
