import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findCommandError, isSettingApplied } from './commands.js';
import { createDevice } from './testing/deviceFactory.js';

describe('findCommandError', () => {
  const refusals = [
    ['setpointC', '31', 'setpointC must be between 7 and 30, received 31'],
    ['setpointC', 'warm', 'setpointC must be between 7 and 30, received warm'],
    ['setpointC', '20.2', 'setpointC must be a multiple of 0.5, received 20.2'],
    ['mode', 'cool', 'mode must be one of comfort, eco, frostProtection, off, received cool'],
    ['fanSpeed', '1', 'field fanSpeed is not a capability of the device'],
  ];
  for (const [field, value, expectedError] of refusals) {
    test(`rejects ${field} ${value} on a radiator`, () => {
      assert.equal(findCommandError(createDevice(), 'comfort', { field, value }), expectedError);
    });
  }

  test('accepts a setpoint within the range', () => {
    assert.equal(
      findCommandError(createDevice(), 'eco', { field: 'setpointC', value: '20.5' }),
      null,
    );
  });

  test('rejects speed 0 on ventilation that cannot stop', () => {
    const device = createDevice({ capabilities: ['fanSpeed'], minFanSpeed: 1, maxFanSpeed: 3 });

    assert.equal(
      findCommandError(device, null, { field: 'fanSpeed', value: '0' }),
      'fanSpeed must be one of 1, 2, 3, received 0',
    );
  });
});

describe('isSettingApplied', () => {
  test('matches 21 °C on a device that holds 70 °F', () => {
    assert.equal(isSettingApplied({ setpointC: 21.1 }, { field: 'setpointC', value: '21' }), true);
  });

  test('does not match the next step', () => {
    assert.equal(isSettingApplied({ setpointC: 21.5 }, { field: 'setpointC', value: '21' }), false);
  });

  test('does not take an unknown fan speed for 0', () => {
    assert.equal(isSettingApplied({ fanSpeed: null }, { field: 'fanSpeed', value: '0' }), false);
  });
});
