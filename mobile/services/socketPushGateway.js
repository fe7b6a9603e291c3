import { subscribeToMessages } from './realtimeMessages';

/**
 * Receives over the realtime socket. Its handshake already carries the session token, so `register`
 * sends nothing to the server.
 *
 * @returns {import('../adapters/AdaptersContext').PushGateway}
 */
export function createSocketPushGateway() {
  let isRegistered = false;

  return {
    register(token) {
      isRegistered = token !== null;
    },
    onMessage: (listener) =>
      subscribeToMessages(({ type, payload }) => {
        if (isRegistered && type === 'notification') listener(payload);
      }),
  };
}
