// The root of the app. An entry point passes in the services that src/services/platform.js lists.
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PlatformContext } from './src/components/PlatformContext.js';
import RootNavigator from './src/navigation/RootNavigator.jsx';
import OfflineAnnouncer from './src/screens/shared/OfflineAnnouncer.jsx';
import ToastHost from './src/screens/shared/ToastHost.jsx';
import { installPlatform } from './src/services/platform.js';
import { startState } from './src/state/lifecycle.js';
import { usePreferences } from './src/state/preferences.js';
import { queryClient } from './src/state/queryClient.js';
import ThemeRoot from './src/theme/ThemeRoot.jsx';

export function createApp(services) {
  installPlatform(services);
  const stateReady = startState();

  return function App() {
    const themePreference = usePreferences((preferences) => preferences.theme);
    const [isReady, setIsReady] = useState(false);
    useEffect(() => {
      stateReady.finally(() => setIsReady(true)).catch(console.error);
    }, []);

    // Rendering before the stored theme and language are loaded would flash the defaults.
    if (!isReady) return null;

    return (
      <PlatformContext value={services}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <ThemeRoot preference={themePreference}>
                <RootNavigator />
                <ToastHost />
                <OfflineAnnouncer />
              </ThemeRoot>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </PlatformContext>
    );
  };
}
