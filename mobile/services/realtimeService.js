import { getBackoffDelayMs } from '@inglenook/domain/backoff';
import { apiClient } from '../api/apiClient';
import { useConnectionStore } from '../stores/connectionStore';
import { getSelectedSiteId, markSiteStale, useSiteStore } from '../stores/siteStore';
import { reloadAccount } from './accountService';
import { publishMessage } from './realtimeMessages';
import { openRealtimeSocket } from './realtimeSocket';
import { reloadSite } from './siteService';

const RECONNECT_BACKOFF = { initialDelayMs: 500, maxDelayMs: 15_000 };

function shouldConnect({ hasNetwork, isInForeground }) {
  return hasNetwork && isInForeground;
}

/** Replaces a dropped socket, with backoff, and subscribes each new one to the selected site. */
class RealtimeConnection {
  socket = null;
  hasOpened = false;
  retryCount = 0;
  retryTimer = null;

  constructor(openWebSocket) {
    this.openWebSocket = openWebSocket;
  }

  openSocket() {
    this.hasOpened = false;
    this.socket = openRealtimeSocket({
      openWebSocket: this.openWebSocket,
      onOpen: () => this.handleOpen(),
      onMessage: (message) => this.handleMessage(message),
      onDrop: () => this.handleDrop(),
    });
  }

  closeSocket() {
    clearTimeout(this.retryTimer);
    this.socket?.closeSocket();
    this.socket = null;
    markSiteStale();
  }

  /** Failures on the previous network, or before the background, say nothing about now. */
  resumeConnection() {
    this.retryCount = 0;
    markSiteStale();
    useConnectionStore.setState({ isServerReachable: true });
    this.openSocket();
  }

  scheduleReconnection() {
    this.closeSocket();
    const delayMs = getBackoffDelayMs(this.retryCount, RECONNECT_BACKOFF);
    this.retryCount += 1;
    this.retryTimer = setTimeout(() => this.openSocket(), delayMs);
  }

  subscribeToSite() {
    const siteId = getSelectedSiteId();
    if (siteId !== null) this.socket?.sendMessage('subscribe', { siteId });
  }

  handleOpen() {
    this.hasOpened = true;
    useConnectionStore.setState({ isServerReachable: true });
    reloadAccount();
    // With a site selected, the server's `subscribed` message triggers the reload.
    if (getSelectedSiteId() === null) reloadSite();
    else this.subscribeToSite();
  }

  handleMessage(message) {
    if (message.type === 'error') {
      // The subscription or the session was refused. The reload detects a deleted site or a 401.
      this.scheduleReconnection();
      reloadSite();
      return;
    }
    this.retryCount = 0;
    publishMessage(message);
  }

  handleDrop() {
    // Losing an open socket is routine, as in a network handover; failing to open one is not.
    if (!this.hasOpened) {
      useConnectionStore.setState({ isServerReachable: false });
      // A refused handshake exposes no status code; this request's 401 ends a revoked session.
      reloadAccount();
    }
    this.scheduleReconnection();
  }
}

/**
 * Keeps a socket subscribed to the selected site while the app is in the foreground with a network.
 *
 * @param {{ token: string, openWebSocket: Function }} options
 * @returns {() => void} Stops the service.
 */
export function startRealtimeService({ token, openWebSocket }) {
  const url = apiClient.getUri({ url: '/realtime' }).replace(/^http/, 'ws');
  const connection = new RealtimeConnection(() => openWebSocket(url, token));

  const unsubscribeFromConnection = useConnectionStore.subscribe((state, previousState) => {
    if (shouldConnect(state) === shouldConnect(previousState)) return;
    if (shouldConnect(state)) connection.resumeConnection();
    else connection.closeSocket();
  });
  const unsubscribeFromSite = useSiteStore.subscribe((state, previousState) => {
    if (state.siteId !== previousState.siteId) connection.subscribeToSite();
  });
  if (shouldConnect(useConnectionStore.getState())) connection.openSocket();

  return () => {
    unsubscribeFromConnection();
    unsubscribeFromSite();
    connection.closeSocket();
    useConnectionStore.setState({ isServerReachable: true });
  };
}
