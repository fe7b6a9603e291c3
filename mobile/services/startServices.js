import { configureApiClient } from '../api/apiClient';
import { combineCleanups } from '../helpers/cleanups';
import { useSessionStore } from '../stores/sessionStore';
import { startLanguageService } from './languageService';
import { startPhoneStateService } from './phoneStateService';
import { endSession, restoreSession, stopSession } from './sessionService';

/**
 * Starts everything that lives as long as the app, then resumes the stored session.
 *
 * @param {object} options
 * @param {string} options.serverUrl
 * @param {import('../adapters/AdaptersContext').Adapters} options.adapters
 * @returns {() => void} Stops every service and empties the stores.
 */
export function startServices({ serverUrl, adapters }) {
  configureApiClient({
    serverUrl,
    httpAdapter: adapters.httpAdapter,
    onUnauthorized: () => endSession(adapters, 'sessionExpired'),
  });
  const stopServices = combineCleanups([
    startLanguageService(),
    startPhoneStateService(adapters),
    stopSession,
    () => useSessionStore.setState(useSessionStore.getInitialState()),
  ]);
  restoreSession(adapters);
  return stopServices;
}
