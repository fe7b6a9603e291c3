import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  createAbsence,
  createDailySchedule,
  describeSettings,
  parseTime,
  planTestSite,
} from './testing/planningFactory.js';

const DAY_AND_NIGHT = { '06:30': 'comfort', '22:30': 'eco' };
const schedules = [createDailySchedule(DAY_AND_NIGHT)];

function listUpcoming(site, time = '06 12:00') {
  return describeSettings(planTestSite(site, parseTime(time)).upcomingSettings);
}

function listDue(site, time = '06 12:00') {
  const { dueSettings } = planTestSite(site, parseTime(time));
  return describeSettings(dueSettings.filter((setting) => !setting.isSkipped));
}

describe('a schedule', () => {
  test('makes its current slot due', () => {
    assert.deepEqual(listDue({ schedules }), ['06 06:30 radiator comfort']);
  });

  test('is planned for the next 7 days', () => {
    const settings = listUpcoming({ schedules });

    assert.equal(settings.length, 14);
    assert.deepEqual(
      [settings[0], settings.at(-1)],
      ['06 22:30 radiator eco', '13 06:30 radiator comfort'],
    );
  });

  test("runs in the site's time zone", () => {
    assert.equal(listUpcoming({ schedules, timezone: 'Europe/Paris' })[0], '06 21:30 radiator eco');
  });

  test('leaves out a mode that the device lacks', () => {
    const devices = [{ modes: ['comfort', 'off'] }];

    assert.equal(listUpcoming({ schedules, devices })[0], '07 06:30 radiator comfort');
  });

  for (const [description, site] of [
    [
      'when it is disabled',
      { schedules: [createDailySchedule(DAY_AND_NIGHT, { enabled: false })] },
    ],
    ['when it has no transitions', { schedules: [createDailySchedule({})] }],
    ['when the site is paused', { isSchedulePaused: true }],
    ['for a device that is off', { devices: [{ state: { mode: 'off' } }] }],
    ['for a device that is cooling', { devices: [{ kind: 'heatPump', state: { mode: 'cool' } }] }],
    ['for a water heater', { devices: [{ kind: 'waterHeater' }] }],
    ['for a device of another room', { devices: [{ roomId: 'study' }] }],
  ]) {
    test(`plans nothing ${description}`, () => {
      const scheduledSite = { schedules, ...site };

      assert.deepEqual([...listDue(scheduledSite), ...listUpcoming(scheduledSite)], []);
    });
  }
});

describe('the skipModes of a transition', () => {
  test('are the modes in which the device is cooling or off', () => {
    const devices = [{ kind: 'heatPump', modes: ['comfort', 'eco', 'heat', 'cool', 'off'] }];

    const { upcomingSettings } = planTestSite({ schedules, devices }, parseTime('06 12:00'));

    assert.deepEqual(upcomingSettings[0].skipModes, ['cool', 'off']);
  });

  test('leave out off while a return from off is unconfirmed', () => {
    const restore = { field: 'mode', value: 'eco', source: 'absenceReturn', status: 'pending' };
    const devices = [{ state: { mode: 'off' }, desiredSettings: [restore] }];

    const { upcomingSettings } = planTestSite({ schedules, devices }, parseTime('06 12:00'));

    assert.deepEqual(upcomingSettings[0].skipModes, []);
  });
});

describe('a schedule across DST', () => {
  function listFirstInstants(now) {
    const site = { timezone: 'Europe/Paris', schedules: [createDailySchedule({ '02:30': 'eco' })] };
    const { upcomingSettings } = planTestSite(site, new Date(now));
    return upcomingSettings.slice(0, 2).map(({ applyAt }) => applyAt.toISOString());
  }

  test('applies a skipped time at the next valid minute', () => {
    assert.equal(listFirstInstants('2025-03-29T12:00Z')[0], '2025-03-30T01:00:00.000Z');
  });

  test('applies a repeated time once', () => {
    assert.deepEqual(listFirstInstants('2025-10-25T12:00Z'), [
      '2025-10-26T00:30:00.000Z',
      '2025-10-27T01:30:00.000Z',
    ]);
  });
});

describe('an absence', () => {
  const absence = createAbsence('20 08:00', '22 23:00');

  test('has its start and return planned beyond the next 7 days', () => {
    assert.deepEqual(listUpcoming({ absence }), [
      '20 08:00 radiator frostProtection',
      '22 23:00 radiator comfort',
    ]);
  });

  test('has only its return due after returnAt', () => {
    assert.deepEqual(listDue({ absence }, '23 00:00'), ['22 23:00 radiator comfort']);
  });

  test('returns a heater that never reported a mode to eco', () => {
    const devices = [{ state: { mode: null } }];

    assert.equal(listUpcoming({ absence, devices }).at(-1), '22 23:00 radiator eco');
  });

  test('returns ventilation that never reported a speed to speed 1', () => {
    const devices = [{ id: 'fan', kind: 'ventilation', capabilities: ['fanSpeed'] }];

    assert.equal(listUpcoming({ absence, devices }).at(-1), '22 23:00 fan 1');
  });

  test('outranks the current slot', () => {
    assert.deepEqual(listDue({ absence, schedules }, '21 12:00'), [
      '20 08:00 radiator frostProtection',
    ]);
  });

  test('replaces the transitions from startAt to returnAt, and returns to the current slot', () => {
    const site = { schedules, absence: createAbsence('07 06:30', '09 23:00') };

    assert.deepEqual(listUpcoming(site).slice(0, 4), [
      '06 22:30 radiator eco',
      '07 06:30 radiator frostProtection',
      '09 23:00 radiator eco',
      '10 06:30 radiator comfort',
    ]);
  });

  test('returns a scheduled heater that it cannot turn down to the current slot', () => {
    const devices = [{ capabilities: ['mode'], modes: ['comfort', 'eco'] }];

    assert.equal(
      listUpcoming({ absence, schedules, devices }, '21 12:00')[0],
      '22 23:00 radiator eco',
    );
  });

  test('restores a lowered setpoint before the current slot changes the mode', () => {
    const devices = [{ modes: ['comfort', 'eco'] }];

    assert.deepEqual(listDue({ absence, schedules, devices }, '22 23:00'), [
      '22 23:00 radiator 20',
      '22 22:30 radiator eco',
    ]);
  });

  test('is followed by 7 days of the schedule', () => {
    assert.equal(listUpcoming({ absence, schedules }).at(-1), '29 22:30 radiator eco');
  });

  test('returns a scheduled heater that was off to off', () => {
    const devices = [{ state: { mode: 'off' } }];

    assert.equal(listUpcoming({ absence, schedules, devices }).at(-1), '22 23:00 radiator off');
  });

  test('returns to the prior mode while schedules are paused', () => {
    const site = { absence, schedules, isSchedulePaused: true };

    assert.equal(listUpcoming(site).at(-1), '22 23:00 radiator comfort');
  });
});
