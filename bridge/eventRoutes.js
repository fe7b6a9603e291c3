import { SECOND_MS } from '@inglenook/domain/durations';

/** Subscribes the bridge's components to the messages of the server. */
export function routeServerMessages(components) {
  const { connection, registration, clock, reporter, outbox, plan } = components;
  const { commandRunner, planRunner, updateRunner } = components;
  const { messages } = connection;

  messages.on('syncRequest', ({ serverTime }) => clock.correctTime(serverTime));
  messages.on('syncRequest', ({ timezone }) => registration.saveTimezone(timezone));
  messages.on('syncRequest', () => reporter.startReporting());

  messages.on('command', (command) => commandRunner.runCommand(command));
  messages.on('command', (command) => planRunner.handleServerCommand(command));

  messages.on('consumptionAck', ({ batchId }) => outbox.acknowledgeBatch(batchId));
  messages.on('plannedSettings', ({ settings }) => plan.replaceSettings(settings));
  messages.on('startUpdate', (request) => updateRunner.runUpdate(request));

  messages.on('unpair', () => registration.saveTimezone(null));
  messages.on('unpair', () => reporter.stopReporting());
  messages.on('unpair', () => outbox.clearSamples());
  messages.on('unpair', () => plan.clearPlan());
}

/** Subscribes the bridge's components to the state of the server connection. */
export function routeConnectionEvents(components, firmwareVersion) {
  const { connection, clock, reporter, outbox, plan, planRunner, updateRunner } = components;
  const startedAtMs = clock.getMonotonicMs();

  connection.events.on('open', () => {
    const uptimeSeconds = Math.floor((clock.getMonotonicMs() - startedAtMs) / SECOND_MS);
    const appliedSettings = plan.listAttempts();
    connection.sendMessage('hello', { firmwareVersion, uptimeSeconds, appliedSettings });
    updateRunner.reportEarlierFailure();
  });
  connection.events.on('contact', () => planRunner.handleServerContact());
  connection.events.on('close', () => {
    reporter.stopReporting();
    outbox.stopUploading();
  });
}

/** Subscribes the bridge's components to the device driver. */
export function routeDriverEvents({ driver, reporter, outbox }) {
  driver.events.on('devices', () => reporter.reportDevices());
  driver.events.on('readings', ({ localId }) => reporter.reportReadings(localId));
  driver.events.on('energyCounter', (reading) => outbox.recordCounter(reading));
  driver.events.on('power', (reading) => outbox.recordPower(reading));
}
