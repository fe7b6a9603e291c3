import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import App from '../../mobile/App';
import { browserAdapters } from './browserAdapters';
import './preview.css';

const PreviewApp = () => {
  // On a phone, the native build links this font.
  useFonts({ MaterialDesignIcons });

  return <App serverUrl={`${window.location.origin}/api`} adapters={browserAdapters} />;
};

registerRootComponent(PreviewApp);
