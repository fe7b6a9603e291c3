import { configureApiClient } from '../api/apiClient';
import { useConnectionStore } from '../stores/connectionStore';
import { queueCommand, startCommandService } from './commandService';

let requests;
let stopService;

function queueSetpoint(value) {
  return queueCommand({ deviceId: 'radiator', field: 'setpointC', value });
}

function listSentValues() {
  return requests.map((request) => request.value);
}

/** An axios adapter that answers only when the test calls the request's `sendReply`. */
function recordRequest(config) {
  return new Promise((resolve) => {
    const command = JSON.parse(config.data);
    const sendReply = () => resolve({ data: { ...command, status: 'pending' } });
    requests.push({ value: command.value, sendReply });
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  requests = [];
  configureApiClient({ httpAdapter: recordRequest });
  useConnectionStore.setState({ isInForeground: true });
  stopService = startCommandService();
});

afterEach(() => {
  stopService();
  jest.useRealTimers();
});

describe('queueCommand', () => {
  const queueBehindSlowRequest = async () => {
    queueSetpoint('19.5');
    await jest.advanceTimersByTimeAsync(400);
    queueSetpoint('20');
    await jest.advanceTimersByTimeAsync(5_000);
  };

  test('sends at once when the app goes to the background', async () => {
    queueSetpoint('19.5');

    useConnectionStore.setState({ isInForeground: false });
    await jest.advanceTimersByTimeAsync(0);

    expect(listSentValues()).toEqual(['19.5']);
  });

  test('does not send while an earlier request for the device is unanswered', async () => {
    await queueBehindSlowRequest();

    expect(listSentValues()).toEqual(['19.5']);
  });

  test('sends after the earlier request is answered', async () => {
    await queueBehindSlowRequest();

    requests[0].sendReply();
    await jest.advanceTimersByTimeAsync(400);

    expect(listSentValues()).toEqual(['19.5', '20']);
  });
});
