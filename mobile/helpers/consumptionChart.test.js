import { assignRoomColors, buildBars, getValueAxis } from './consumptionChart';

function buildSiteRooms(roomCount) {
  return Array.from({ length: roomCount }, (_, index) => ({ id: `room-${index}` }));
}

describe('assignRoomColors', () => {
  test("keeps a room's colour when its rank changes", () => {
    const siteRooms = buildSiteRooms(2);

    const colorsAsFirst = assignRoomColors([{ roomId: 'room-1' }], siteRooms);
    const colorsAsSecond = assignRoomColors(
      [{ roomId: 'room-0' }, { roomId: 'room-1' }],
      siteRooms,
    );

    expect(colorsAsSecond.get('room-1')).toBe(colorsAsFirst.get('room-1'));
  });
});

describe('buildBars', () => {
  test('stacks 30 rooms as five segments, then all others, then Unassigned', () => {
    const siteRooms = buildSiteRooms(30);
    const rooms = [
      ...siteRooms.map(({ id }) => ({ roomId: id, kWh: 1 })),
      { roomId: null, kWh: 2 },
    ];

    const [bar] = buildBars(
      [{ startDate: '2027-01-04', rooms }],
      assignRoomColors(rooms, siteRooms),
    );

    expect(bar.segments.map((segment) => segment.kWh)).toEqual([1, 1, 1, 1, 1, 25, 2]);
  });
});

describe('getValueAxis', () => {
  test.each([
    [0, { ticksKWh: [0, 0.1, 0.2], digits: 1 }],
    [2.9, { ticksKWh: [0, 1.5, 3], digits: 1 }],
    [20, { ticksKWh: [0, 10, 20], digits: 0 }],
    [1999, { ticksKWh: [0, 1000, 2000], digits: 0 }],
  ])('gives round ticks for a tallest bar of %d kWh', (maxKWh, expectedAxis) => {
    expect(getValueAxis(maxKWh)).toEqual(expectedAxis);
  });
});
