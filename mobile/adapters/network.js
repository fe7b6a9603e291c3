import { addEventListener, configure } from '@react-native-community/netinfo';

/**
 * Reports whether the phone has a network interface, once immediately and then on every change.
 * Whether the server answers is a separate fact, which the realtime connection establishes.
 *
 * @param {object} options
 * @param {string} options.healthUrl Replaces the third-party host that NetInfo probes by default.
 * @param {(hasNetwork: boolean) => void} options.onChange
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToNetwork({ healthUrl, onChange }) {
  configure({
    reachabilityUrl: healthUrl,
    reachabilityTest: async (response) => response.status === 200,
  });
  // `isConnected` is null while the state is unknown.
  return addEventListener((state) => onChange(state.isConnected !== false));
}
