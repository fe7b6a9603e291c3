import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  createAbsence,
  createDailySchedule,
  describeSettings,
  parseTime,
  planTestSite,
} from './testing/planningFactory.js';

const absence = createAbsence('06 08:00', '10 18:00', { isPreheatEnabled: true });
const coldTank = { id: 'tank', kind: 'waterHeater', state: { tempC: 15, setpointC: 55 } };
const waterHeatPump = { id: 'pump', kind: 'heatPump', roomId: null, temperatureMedium: 'water' };

function listStarts(devices, { time = '08 12:00', timeField } = {}) {
  const { upcomingSettings } = planTestSite({ absence, devices }, parseTime(time));
  return describeSettings(upcomingSettings, timeField).sort();
}

describe('a warm return', () => {
  test('starts an hour a degree early without a profile', () => {
    assert.deepEqual(listStarts([{ state: { tempC: 15 } }]), ['10 13:00 radiator comfort']);
  });

  test("uses the device's profile", () => {
    const warmUpProfile = { usualRiseC: 3, medianRateCPerHour: 2, coldRateCPerHour: 0.5 };

    assert.deepEqual(listStarts([{ warmUpProfile, state: { tempC: 16 } }]), [
      '10 14:30 radiator comfort',
    ]);
  });

  test('starts the heaters of a room together', () => {
    const devices = [
      { id: 'a', state: { tempC: 15 } },
      { id: 'b', state: { tempC: 18 } },
    ];

    assert.deepEqual(listStarts(devices), ['10 13:00 a comfort', '10 13:00 b comfort']);
  });

  test("reads the room's sensor for a heater without a temperature", () => {
    const sensor = {
      id: 'sensor',
      kind: 'interface',
      capabilities: ['tempC'],
      state: { tempC: 17 },
    };

    assert.deepEqual(listStarts([{ state: { tempC: null } }, sensor]), [
      '10 15:00 radiator comfort',
    ]);
  });

  test('assumes the frost setpoint for an offline heater', () => {
    assert.deepEqual(listStarts([{ online: false }]), ['10 05:00 radiator comfort']);
  });

  test('starts a cold tank at most 24 hours early', () => {
    assert.deepEqual(listStarts([coldTank]), ['09 18:00 tank comfort']);
  });

  test('does not start a room with the tank that stands in it', () => {
    assert.equal(listStarts([coldTank, {}]).at(-1), '10 18:00 radiator comfort');
  });

  test('starts a heat pump with the earliest room that it feeds', () => {
    const devices = [
      waterHeatPump,
      { id: 'a', roomId: 'a', heatPumpId: 'pump', state: { tempC: 18 } },
      { id: 'b', roomId: 'b', heatPumpId: 'pump', state: { tempC: 16 } },
      { id: 'electric', roomId: 'c', state: { tempC: 10 } },
    ];

    assert.ok(listStarts(devices).includes('10 14:00 pump comfort'));
  });

  test('starts a heat pump that is linked to no room with the earliest room', () => {
    assert.ok(
      listStarts([waterHeatPump, { state: { tempC: 16 } }]).includes('10 14:00 pump comfort'),
    );
  });

  test('keeps frost protection until returnAt on a heater that was off', () => {
    const devices = [
      { id: 'a', state: { tempC: 15 } },
      { id: 'b', state: { mode: 'off' } },
    ];

    assert.deepEqual(listStarts(devices), ['10 13:00 a comfort', '10 18:00 b off']);
  });

  test('aims at the setpoint of the slot in force at the return', () => {
    const schedules = [createDailySchedule({ '06:30': 'comfort', '17:00': 'eco' })];
    const devices = [{ state: { tempC: 15 }, setpointsByMode: { eco: 16 } }];

    const { upcomingSettings } = planTestSite(
      { absence, schedules, devices },
      parseTime('08 12:00'),
    );

    assert.equal(describeSettings(upcomingSettings)[0], '10 17:00 radiator eco');
  });
});

describe("the bridge's copy of a warm return", () => {
  const devices = [{ state: { tempC: 15 } }];

  test('assumes the frost setpoint', () => {
    assert.deepEqual(listStarts(devices, { timeField: 'offlineApplyAt' }), [
      '10 05:00 radiator comfort',
    ]);
  });

  test("takes the server's estimate once that time has passed", () => {
    const options = { time: '10 05:00', timeField: 'offlineApplyAt' };

    assert.deepEqual(listStarts(devices, options), ['10 13:00 radiator comfort']);
  });
});

describe('a setting that the bridge applied by itself during an absence', () => {
  function listDueAfterApplying(time) {
    const appliedSettings = [{ field: 'mode', value: 'comfort', applyAt: parseTime(time) }];
    const devices = [{ appliedSettings, state: { tempC: 15 } }];
    return describeSettings(planTestSite({ absence, devices }, parseTime('10 06:00')).dueSettings);
  }

  test("counts as the start when it is the bridge's copy of the warm return", () => {
    assert.deepEqual(listDueAfterApplying('10 05:00'), ['10 05:00 radiator comfort']);
  });

  test('does not count as the start when it is earlier, from an outdated plan', () => {
    assert.deepEqual(listDueAfterApplying('09 19:00'), ['06 08:00 radiator frostProtection']);
  });
});

describe("a schedule's early start", () => {
  const DAY_AND_NIGHT = { '06:30': 'comfort', '22:30': 'eco' };

  function listUpcomingSettings(modesByTime) {
    const schedules = [createDailySchedule(modesByTime, { isEarlyStartEnabled: true })];
    const devices = [{ state: { mode: 'eco', setpointC: 17, tempC: 19 } }];
    return planTestSite({ schedules, devices }, parseTime('06 00:00')).upcomingSettings;
  }

  function listEarlyStarts(modesByTime, timeField) {
    const settings = listUpcomingSettings(modesByTime).filter(({ earlyStart }) => earlyStart);
    return describeSettings(settings, timeField);
  }

  test('uses the reading for the next comfort slot', () => {
    assert.equal(listEarlyStarts(DAY_AND_NIGHT)[0], '06 05:30 radiator comfort');
  });

  test('assumes the eco setpoint for later comfort slots', () => {
    assert.equal(listEarlyStarts(DAY_AND_NIGHT)[1], '07 03:30 radiator comfort');
  });

  test("assumes the eco setpoint in the bridge's copy", () => {
    assert.equal(listEarlyStarts(DAY_AND_NIGHT, 'offlineApplyAt')[0], '06 03:30 radiator comfort');
  });

  test('never starts before the previous slot', () => {
    const settings = listEarlyStarts({ '09:00': 'eco', '10:00': 'comfort' });

    assert.equal(settings[0], '06 09:00 radiator comfort');
  });

  test('is followed by the transition itself', () => {
    const settings = describeSettings(listUpcomingSettings(DAY_AND_NIGHT));

    assert.equal(settings[1], '06 06:30 radiator comfort');
  });
});
