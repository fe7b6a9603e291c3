import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MIXED_MODE, summarizeRoom } from './rooms.js';
import { createDevice } from './testing/deviceFactory.js';

const states = {
  first: { tempC: 18, setpointC: 17, mode: 'eco' },
  second: { tempC: 21, setpointC: 20, mode: 'comfort' },
};

function summarizeTwoDevices(secondDeviceOverrides) {
  const devices = [
    createDevice({ id: 'first' }),
    createDevice({ id: 'second', ...secondDeviceOverrides }),
  ];
  return summarizeRoom(devices, states);
}

describe('summarizeRoom', () => {
  test('gives the mean temperature, the setpoint range and a mixed mode', () => {
    assert.deepEqual(summarizeTwoDevices(), {
      tempC: 19.5,
      minSetpointC: 17,
      maxSetpointC: 20,
      mode: MIXED_MODE,
    });
  });

  test('leaves an offline device out of the temperature', () => {
    assert.equal(summarizeTwoDevices({ online: false }).tempC, 18);
  });

  test("leaves a heat pump's water out of the temperature", () => {
    assert.equal(summarizeTwoDevices({ kind: 'heatPump', temperatureMedium: 'water' }).tempC, 18);
  });

  test('ignores a water heater', () => {
    assert.deepEqual(summarizeTwoDevices({ kind: 'waterHeater' }), {
      tempC: 18,
      minSetpointC: 17,
      maxSetpointC: 17,
      mode: 'eco',
    });
  });
});
