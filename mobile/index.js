import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { nativeAdapters } from './adapters/nativeAdapters';
import { registerNotificationHandlers } from './adapters/notifier';
import App from './App';

// Expo inlines EXPO_PUBLIC_ variables when it builds the bundle.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;

const NativeApp = () => <App serverUrl={serverUrl} adapters={nativeAdapters} />;

preventAutoHideAsync();
registerNotificationHandlers();
registerRootComponent(NativeApp);
