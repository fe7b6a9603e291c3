const CONNECT_TIMEOUT_MS = 15_000;
const PING_INTERVAL_MS = 20_000;
const PONG_TIMEOUT_MS = 10_000;

/**
 * Opens one WebSocket connection and detects its death. React Native does not expose protocol
 * pings, so an idle connection is probed with a `ping` message; any message counts as the answer.
 *
 * @param {object} options
 * @param {() => WebSocket} options.openWebSocket
 * @param {() => void} options.onOpen
 * @param {(message: object) => void} options.onMessage
 * @param {() => void} options.onDrop Called at most once, and never after `closeSocket`.
 * @returns {{ sendMessage: (type: string, payload: object) => void, closeSocket: () => void }}
 */
export function openRealtimeSocket({ openWebSocket, onOpen, onMessage, onDrop }) {
  const webSocket = openWebSocket();
  let timer;

  const replaceTimer = (delayMs, callback) => {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  };

  const sendMessage = (type, payload) => {
    if (webSocket.readyState === webSocket.OPEN) webSocket.send(JSON.stringify({ type, payload }));
  };

  const closeSocket = () => {
    clearTimeout(timer);
    // Android ignores `close` during the handshake, so such a socket can still open.
    webSocket.onopen = () => webSocket.close();
    webSocket.onmessage = null;
    webSocket.onclose = null;
    webSocket.close();
  };

  const dropSocket = () => {
    closeSocket();
    onDrop();
  };

  const sendPing = () => {
    sendMessage('ping', {});
    replaceTimer(PONG_TIMEOUT_MS, dropSocket);
  };

  webSocket.onopen = () => {
    replaceTimer(PING_INTERVAL_MS, sendPing);
    onOpen();
  };
  webSocket.onmessage = (event) => {
    replaceTimer(PING_INTERVAL_MS, sendPing);
    onMessage(JSON.parse(event.data));
  };
  // A close event follows every error event.
  webSocket.onclose = dropSocket;
  replaceTimer(CONNECT_TIMEOUT_MS, dropSocket);

  return { sendMessage, closeSocket };
}
