import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { apiClient } from '../api/apiClient';
import { combineCleanups } from '../helpers/cleanups';
import { updateClock } from '../stores/clockStore';
import { selectConnectionStatus, useConnectionStore } from '../stores/connectionStore';

const CLOCK_INTERVAL_MS = 10_000;

// iOS reports `inactive` under system dialogs and the app switcher, where the app still runs.
function handleAppStateChange(appState) {
  updateClock();
  useConnectionStore.setState({ isInForeground: appState !== 'background' });
}

function updateQueryManagers(connection) {
  focusManager.setFocused(connection.isInForeground);
  onlineManager.setOnline(selectConnectionStatus(connection) === 'online');
}

/**
 * Mirrors the phone's network, app state and time into the stores.
 *
 * @param {{ subscribeToNetwork: Function }} adapters
 * @returns {() => void} Stops the service.
 */
export function startPhoneStateService({ subscribeToNetwork }) {
  const unsubscribeFromConnection = useConnectionStore.subscribe(updateQueryManagers);
  const unsubscribeFromNetwork = subscribeToNetwork({
    healthUrl: apiClient.getUri({ url: '/health' }),
    onChange: (hasNetwork) => useConnectionStore.setState({ hasNetwork }),
  });
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  const clockTimer = setInterval(updateClock, CLOCK_INTERVAL_MS);
  handleAppStateChange(AppState.currentState);

  return combineCleanups([
    unsubscribeFromConnection,
    unsubscribeFromNetwork,
    () => appStateSubscription.remove(),
    () => clearInterval(clockTimer),
  ]);
}
