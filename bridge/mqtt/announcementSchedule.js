import { SECOND_MS } from '@inglenook/domain/durations';
import { Debouncer } from './debouncer.js';
import { listConfigFilterBatches, parseConfigId } from './discovery/entities.js';

export const MAX_DISCOVERY_DELAY_MS = 5 * SECOND_MS;

/** Mosquitto's default `max_queued_messages`. A longer burst may have lost messages, even at QoS 0. */
const BROKER_QUEUE_LENGTH = 1000;

/** @returns {Function[]} Steps that fetch the retained messages again, in shorter bursts. */
function listRefetchSteps({ connection, router }, discoveryPrefix) {
  return [
    ...listConfigFilterBatches(discoveryPrefix).map(
      (filters) => () => connection.fetchRetainedMessages(filters),
    ),
    () => router.subscribeSilentTopics(),
  ];
}

/**
 * Discovery has no end marker, so the list is announced when changes pause. The first pause of a
 * connection ends the retained configs: their state topics are subscribed by then, so that is when
 * publishers are asked to send everything again.
 *
 * @returns {Debouncer} To cancel when the driver stops.
 */
export function scheduleAnnouncements(components, discoveryPrefix, quietMs) {
  const { connection, registry, announcer } = components;
  /** Each pause runs one of these. The list is announced once none is left. */
  let pendingSteps = [];
  let retainedConfigCount = 0;

  const handlePause = () => {
    const runStep = pendingSteps.shift();
    if (!runStep) return announcer.announceDevices();
    runStep();
    debouncer.requestCall();
  };
  const debouncer = new Debouncer(handlePause, { quietMs, maxDelayMs: MAX_DISCOVERY_DELAY_MS });

  const handleConnectionChange = () => {
    pendingSteps = connection.isConnected ? [() => connection.requestConfigs(discoveryPrefix)] : [];
    retainedConfigCount = 0;
    debouncer.requestCall();
  };
  const handleRetainedConfig = () => {
    retainedConfigCount += 1;
    if (retainedConfigCount === BROKER_QUEUE_LENGTH) {
      pendingSteps.unshift(...listRefetchSteps(components, discoveryPrefix));
    }
    // Retained configs are finite, so they are awaited even past the maximum delay.
    debouncer.cancelCall();
  };

  connection.on('connect', handleConnectionChange);
  connection.on('close', handleConnectionChange);
  connection.on('message', ({ topic, isRetained }) => {
    if (!isRetained) return;
    if (parseConfigId(topic, discoveryPrefix)) handleRetainedConfig();
    debouncer.requestCall();
  });
  registry.on('change', () => debouncer.requestCall());
  registry.on('add', (device) => device.on('onlineChange', () => debouncer.requestCall()));
  return debouncer;
}
