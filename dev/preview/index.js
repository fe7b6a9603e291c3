import { registerRootComponent } from 'expo';
import App from '../../mobile/App';
import { browserAdapters } from './browserAdapters';
import './preview.css';

const PreviewApp = () => (
  <App serverUrl={`${window.location.origin}/api`} adapters={browserAdapters} />
);

registerRootComponent(PreviewApp);
