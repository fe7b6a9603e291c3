import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AdaptersContext } from './adapters/AdaptersContext';
import { queryClient } from './api/queryClient';
import fontAssets from './fontAssets';
import RootNavigator from './navigation/RootNavigator';
import { startServices } from './services/startServices';
import { useSessionStore } from './stores/sessionStore';
import { colors } from './theme';

/**
 * @param {object} props
 * @param {string} props.serverUrl The API's base URL, which may have a path.
 * @param {import('./adapters/AdaptersContext').Adapters} props.adapters
 */
const App = ({ serverUrl, adapters }) => {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useSessionStore((state) => state.isRestored);
  // After a font error the app is still usable, in the system font.
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => startServices({ serverUrl, adapters }), [serverUrl, adapters]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AdaptersContext value={adapters}>
          <QueryClientProvider client={queryClient}>
            {isReady && <RootNavigator />}
          </QueryClientProvider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { backgroundColor: colors.background, flex: 1 },
});

export default App;
