import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { getChangePct, getSharePct, sumKWh, summarizeConsumption } from './consumption.js';

const PROPERTY_OPTIONS = { seed: 20080107, numRuns: 300 };
const START_DATES = ['2025-01-06', '2025-01-07'];

function createDevice({ name = 'Radiator', roomName = null, bucketKWh }) {
  return { deviceId: name, name, roomId: roomName, roomName, bucketKWh };
}

const kWhArbitrary = fc.nat({ max: 2_000_000_000 }).map((milliwattHours) => milliwattHours / 1e6);
const deviceArbitrary = fc.record({
  name: fc.uuid(),
  roomName: fc.constantFrom('Kitchen', 'Bedroom', 'Study', null),
  bucketKWh: fc.tuple(fc.option(kWhArbitrary), fc.option(kWhArbitrary)),
});
const summaryArbitrary = fc
  .array(deviceArbitrary.map(createDevice), { maxLength: 40 })
  .map((devices) => summarizeConsumption(devices, START_DATES));

describe('sumKWh', () => {
  test('adds decimals exactly', () => {
    assert.equal(sumKWh([{ kWh: 0.1 }, { kWh: 0.2 }]), 0.3);
  });
});

describe('getSharePct', () => {
  test('rounds to one decimal', () => {
    assert.equal(getSharePct(2, 3), 66.7);
  });

  test('rounds an exact half up', () => {
    assert.equal(getSharePct(1.005, 10), 10.1);
  });

  test('is 0 when the total is 0', () => {
    assert.equal(getSharePct(0, 0), 0);
  });
});

describe('getChangePct', () => {
  test('is negative when consumption fell', () => {
    assert.equal(getChangePct(75, 100), -25);
  });

  test('is null when the previous total is 0', () => {
    assert.equal(getChangePct(5, 0), null);
  });
});

describe('summarizeConsumption', () => {
  test('sorts rooms by descending kWh with Unassigned last', () => {
    const devices = [
      createDevice({ name: 'Tank', bucketKWh: [9, 9] }),
      createDevice({ name: 'Panel', roomName: 'Study', bucketKWh: [1, null] }),
      createDevice({ name: 'Radiator', roomName: 'Kitchen', bucketKWh: [1, 2] }),
    ];

    const { rooms } = summarizeConsumption(devices, START_DATES);

    assert.deepEqual(
      rooms.map((room) => room.name),
      ['Kitchen', 'Study', 'Unassigned'],
    );
  });

  test('leaves out a room without samples', () => {
    const devices = [createDevice({ roomName: 'Study', bucketKWh: [null, null] })];

    assert.deepEqual(summarizeConsumption(devices, START_DATES).rooms, []);
  });

  test('tells a bucket of 0 kWh from a bucket without samples', () => {
    const devices = [createDevice({ roomName: 'Study', bucketKWh: [0, null] })];

    assert.deepEqual(summarizeConsumption(devices, START_DATES).buckets, [
      { startDate: '2025-01-06', rooms: [{ roomId: 'Study', kWh: 0 }] },
      { startDate: '2025-01-07', rooms: [] },
    ]);
  });

  test('makes the rooms add up to the total', () => {
    const property = fc.property(
      summaryArbitrary,
      ({ rooms, totalKWh }) => sumKWh(rooms) === totalKWh,
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('makes the buckets add up to the total', () => {
    const property = fc.property(
      summaryArbitrary,
      ({ buckets, totalKWh }) => sumKWh(buckets.flatMap((bucket) => bucket.rooms)) === totalKWh,
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('makes the devices of each room add up to the room', () => {
    const property = fc.property(summaryArbitrary, ({ rooms }) =>
      rooms.every((room) => sumKWh(room.devices) === room.kWh),
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
