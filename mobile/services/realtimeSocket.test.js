import { openRealtimeSocket } from './realtimeSocket';

function createSocket() {
  const webSocket = { OPEN: 1, readyState: 1, send: jest.fn(), close: jest.fn() };
  const onDrop = jest.fn();
  const { closeSocket } = openRealtimeSocket({
    openWebSocket: () => webSocket,
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onDrop,
  });
  return { webSocket, onDrop, closeSocket };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('openRealtimeSocket', () => {
  test('drops a socket that does not open within 15 s', () => {
    const { onDrop } = createSocket();

    jest.advanceTimersByTime(15_000);

    expect(onDrop).toHaveBeenCalledTimes(1);
  });

  test('sends a ping after 20 s without a message', () => {
    const { webSocket } = createSocket();
    webSocket.onopen();

    jest.advanceTimersByTime(20_000);

    expect(webSocket.send).toHaveBeenCalledWith('{"type":"ping","payload":{}}');
  });

  test('drops a socket that does not answer the ping within 10 s', () => {
    const { webSocket, onDrop } = createSocket();
    webSocket.onopen();

    jest.advanceTimersByTime(30_000);

    expect(onDrop).toHaveBeenCalledTimes(1);
  });

  test('keeps a socket that answers the ping', () => {
    const { webSocket, onDrop } = createSocket();
    webSocket.onopen();
    jest.advanceTimersByTime(20_000);

    webSocket.onmessage({ data: '{"type":"pong","payload":{}}' });
    jest.advanceTimersByTime(10_000);

    expect(onDrop).not.toHaveBeenCalled();
  });

  test('closes a socket that opens after closeSocket', () => {
    const { webSocket, closeSocket } = createSocket();
    closeSocket();
    webSocket.close.mockClear();

    webSocket.onopen();

    expect(webSocket.close).toHaveBeenCalledTimes(1);
  });

  test('reports no drop after closeSocket', () => {
    const { onDrop, closeSocket } = createSocket();

    closeSocket();
    jest.advanceTimersByTime(60_000);

    expect(onDrop).not.toHaveBeenCalled();
  });
});
