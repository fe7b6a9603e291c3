import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '@inglenook/domain/durations';
import { lockRegistration } from '../bridges/registrationQueries.js';
import { runTransaction } from '../database/transaction.js';
import { waitForBlockedStatement } from '../testing/blockedStatements.js';
import { createHome, getSnapshot, postCommand } from '../testing/factories.js';
import { connectPhone } from '../testing/testPhone.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());

function postSetpoint(home, value, id) {
  return postCommand(home, home.devices.radiator, { field: 'setpointC', value, id });
}

/** A home whose bridge has received a command for 21 °C and has not answered it. */
async function createPendingCommand() {
  const home = await createHome(server);
  const phone = await connectPhone(server, home);
  home.bridge.isAcknowledging = false;
  await postSetpoint(home, '21');
  return { home, phone, command: await home.bridge.waitForMessage('command') };
}

async function getStatus(home, commandId) {
  const { body } = await home.api.get(`/commands/${commandId}`);
  return body.status;
}

async function getSetpointC(home) {
  const { deviceStates } = await getSnapshot(home);
  return deviceStates[0].setpointC;
}

describe('sending', () => {
  test('accepts a command as pending', async () => {
    const home = await createHome(server);

    const { status, body } = await postSetpoint(home, '21');

    assert.deepEqual([status, body.status, body.value], [202, 'pending', '21']);
  });

  test('addresses the device by its localId', async () => {
    const { command } = await createPendingCommand();

    assert.deepEqual(command, {
      id: command.id,
      localId: 'radiator',
      field: 'setpointC',
      value: '21',
    });
  });

  test('reads a decimal comma as a decimal point', async () => {
    const home = await createHome(server);

    const { body } = await postSetpoint(home, ' 20,5 ');

    assert.equal(body.value, '20.5');
  });

  test('delivers simultaneous requests with one ID once', async () => {
    const home = await createHome(server);
    const id = randomUUID();

    const replies = await Promise.all([1, 2, 3].map(() => postSetpoint(home, '21', id)));
    await home.bridge.flushEvents();

    assert.deepEqual(
      replies.map((reply) => reply.status),
      [202, 202, 202],
    );
    assert.equal(home.bridge.listPayloads('command').length, 1);
  });

  test('answers a repeated request with the stored result', async () => {
    const { home, command } = await createPendingCommand();
    await home.bridge.sendAcknowledgement(command);

    const { body } = await postSetpoint(home, '21', command.id);

    assert.equal(body.status, 'acked');
  });

  for (const [field, value, expectedMessage] of [
    ['setpointC', '31', 'setpointC must be between 7 and 30, received 31'],
    ['setpointC', '20.3', 'setpointC must be a multiple of 0.5, received 20.3'],
    ['mode', 'cool', 'mode must be one of comfort, eco, frostProtection, off, received cool'],
    ['fanSpeed', '1', 'field fanSpeed is not a capability of the device'],
  ]) {
    test(`rejects ${field} ${value} for a radiator`, async () => {
      const home = await createHome(server);

      const { body } = await postCommand(home, home.devices.radiator, { field, value });

      assert.deepEqual(body.error, { code: 'validationFailed', message: expectedMessage });
    });
  }

  test('checks a setpoint against the mode that is pending', async () => {
    const home = await createHome(server, { devices: [{ kind: 'airCon' }] });
    home.bridge.isAcknowledging = false;
    await postCommand(home, home.devices.airCon, { field: 'mode', value: 'cool' });

    const { body } = await postCommand(home, home.devices.airCon, {
      field: 'setpointC',
      value: '12',
    });

    assert.equal(body.error.message, 'setpointC must be between 16 and 30, received 12');
  });

  test('sends no setpoint with a mode, so the device brings back that mode’s own', async () => {
    const home = await createHome(server, {
      devices: [{ kind: 'airCon', readings: { setpointC: 12 } }],
    });

    await postCommand(home, home.devices.airCon, { field: 'mode', value: 'cool' });
    await home.bridge.flushEvents();

    assert.deepEqual(
      home.bridge.listPayloads('command').map(({ field }) => field),
      ['mode'],
    );
  });
});

describe('results', () => {
  test('keeps the old value until the bridge acknowledges', async () => {
    const { home } = await createPendingCommand();

    assert.equal(await getSetpointC(home), 19);
  });

  test('pushes the confirming state before the acked result', async () => {
    const { home, phone, command } = await createPendingCommand();

    await home.bridge.sendAcknowledgement(command);
    await phone.waitForMessage('commandResult');

    const [state, result] = phone.messages.slice(-2).map((message) => message.payload);
    assert.deepEqual([state.setpointC, result.status], [21, 'acked']);
  });

  test('pushes the reason of a failure', async () => {
    const { home, phone, command } = await createPendingCommand();

    await home.bridge.sendMessage('commandResult', {
      id: command.id,
      status: 'failed',
      reason: 'brokerUnavailable',
    });

    assert.deepEqual(await phone.waitForMessage('commandResult'), {
      id: command.id,
      siteId: home.siteId,
      deviceId: home.devices.radiator.id,
      field: 'setpointC',
      status: 'failed',
      reason: 'brokerUnavailable',
    });
  });

  test('ignores a result from another bridge', async () => {
    const { home, command } = await createPendingCommand();
    const otherHome = await createHome(server);

    await otherHome.bridge.sendAcknowledgement(command);

    assert.equal(await getStatus(home, command.id), 'pending');
  });

  test('fails a pending command as superseded when its field gets a newer one', async () => {
    const { home, phone, command } = await createPendingCommand();

    await postSetpoint(home, '22');

    const result = await phone.waitForMessage('commandResult', { id: command.id });
    assert.deepEqual([result.status, result.reason], ['failed', 'superseded']);
  });

  test('leaves a pending command of another field alone', async () => {
    const { home, command } = await createPendingCommand();

    await postCommand(home, home.devices.radiator, { field: 'mode', value: 'eco' });

    assert.equal(await getStatus(home, command.id), 'pending');
  });

  test('leaves one of several simultaneous commands pending', async () => {
    const { home } = await createPendingCommand();

    const replies = await Promise.all(['22', '23', '24'].map((value) => postSetpoint(home, value)));

    const statuses = await Promise.all(replies.map(({ body }) => getStatus(home, body.id)));
    assert.deepEqual(statuses.sort(), ['failed', 'failed', 'pending']);
  });

  test('fails a pending command when its bridge is removed', async () => {
    const { home, phone } = await createPendingCommand();

    await home.api.delete(`/bridges/${home.bridge.bridgeId}`);

    assert.equal((await phone.waitForMessage('commandResult')).reason, 'bridgeRemoved');
  });
});

describe('timeout', () => {
  test('keeps a command pending for less than 15 s', async () => {
    const { home, command } = await createPendingCommand();

    await server.advanceClock(14_999);

    assert.equal(await getStatus(home, command.id), 'pending');
  });

  test('pushes timedOut after 15 s', async () => {
    const { phone } = await createPendingCommand();

    await server.advanceClock(15 * SECOND_MS);

    assert.equal((await phone.waitForMessage('commandResult')).status, 'timedOut');
  });

  test('stores the state of a late acknowledgement and keeps the command timedOut', async () => {
    const { home, command } = await createPendingCommand();
    await server.advanceClock(20 * SECOND_MS);

    await home.bridge.sendAcknowledgement(command);

    assert.deepEqual(
      [await getSetpointC(home), await getStatus(home, command.id)],
      [21, 'timedOut'],
    );
  });
});

describe('a disconnected bridge', () => {
  async function createDisconnectedHome() {
    const home = await createHome(server);
    await home.bridge.disconnect();
    return home;
  }

  test('receives a pending command when it reconnects', async () => {
    const home = await createDisconnectedHome();
    await postSetpoint(home, '21');

    await home.bridge.connect();

    assert.equal(await getSetpointC(home), 21);
  });

  test('never receives a command that was superseded during its hello', async () => {
    const home = await createDisconnectedHome();

    let reconnection;
    await runTransaction(server.pool, async (transaction) => {
      await lockRegistration(transaction, home.bridge.bridgeId);
      reconnection = home.bridge.connect();
      await waitForBlockedStatement(server, 'UPDATE bridge_registrations');
      await postSetpoint(home, '21');
      await postSetpoint(home, '22');
    });
    await reconnection;
    await home.bridge.flushEvents();

    const receivedValues = home.bridge.listPayloads('command').map(({ value }) => value);
    assert.deepEqual(receivedValues, ['22']);
  });

  test('never receives an expired command', async () => {
    const home = await createDisconnectedHome();
    await postSetpoint(home, '21');
    await server.advanceClock(15 * SECOND_MS);

    await home.bridge.connect();

    assert.deepEqual(home.bridge.listPayloads('command'), []);
  });

  test('takes no command after 5 minutes', async () => {
    const home = await createDisconnectedHome();
    await server.advanceClock(5 * MINUTE_MS + 1);

    const { status, body } = await postSetpoint(home, '21');

    assert.deepEqual([status, body.error.code], [409, 'bridgeOffline']);
  });
});
