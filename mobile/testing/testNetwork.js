import { AxiosError, getAdapter } from 'axios/dist/node/axios.cjs';
import WebSocket from 'ws';

const sendHttpRequest = getAdapter('http');

/** A phone's network: real HTTP requests and WebSockets that a test can cut or delay. */
export class TestNetwork {
  /** Every request that the app has sent, as `METHOD /path`. */
  requestLines = [];
  #isEnabled = true;
  #areWebSocketsBlocked = false;
  #onChange = null;
  #webSockets = [];
  #responseHolds = new Map();

  adapters = {
    subscribeToNetwork: ({ onChange }) => this.#subscribeToNetwork(onChange),
    openWebSocket: (url, token) => this.#openWebSocket(url, token),
    httpAdapter: (config) => this.#sendRequest(config),
  };

  /** Like flight mode, when `isEnabled` is false. */
  setEnabled(isEnabled) {
    this.#isEnabled = isEnabled;
    this.#onChange?.(isEnabled);
    if (!isEnabled) this.dropWebSockets();
  }

  /** Drops the WebSockets and fails every new one, while the phone still has its network. */
  blockWebSockets() {
    this.#areWebSocketsBlocked = true;
    this.dropWebSockets();
  }

  dropWebSockets() {
    this.#webSockets.forEach((webSocket) => webSocket.terminate());
  }

  /** @param {string} requestLine For example `GET /sites`. */
  countRequests(requestLine) {
    return this.requestLines.filter((line) => line === requestLine).length;
  }

  countOpenWebSockets() {
    return this.#webSockets.filter(({ readyState }) => readyState === WebSocket.OPEN).length;
  }

  /**
   * Keeps the response to the next matching request from the app.
   *
   * @param {string} requestLine For example `GET /sites`.
   * @returns {Promise<() => void>} Resolves, once the server has answered, with a function that
   *   delivers the response.
   */
  holdNextResponse(requestLine) {
    return new Promise((resolve) => this.#responseHolds.set(requestLine, resolve));
  }

  #subscribeToNetwork(onChange) {
    this.#onChange = onChange;
    onChange(this.#isEnabled);
    return () => {
      this.#onChange = null;
    };
  }

  #openWebSocket(url, token) {
    const webSocket = new WebSocket(url, { headers: { Authorization: `Bearer ${token}` } });
    // Unlike React Native's WebSocket, ws throws an error event that has no listener.
    webSocket.on('error', () => {});
    this.#webSockets.push(webSocket);
    if (this.#areWebSocketsBlocked) webSocket.terminate();
    return webSocket;
  }

  async #sendRequest(config) {
    if (!this.#isEnabled) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const requestLine = `${config.method.toUpperCase()} ${config.url}`;
    this.requestLines.push(requestLine);
    const onHold = this.#responseHolds.get(requestLine);
    this.#responseHolds.delete(requestLine);

    const response = await sendHttpRequest({ ...config, proxy: false });
    if (onHold) await new Promise((deliverResponse) => onHold(deliverResponse));
    return response;
  }
}
