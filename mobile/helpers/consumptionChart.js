import { sumKWh } from '@inglenook/domain/consumption';
import { colors } from '../theme';

const HIGHLIGHTED_ROOM_COUNT = 5;
const MIN_TICK_STEP_KWH = 0.1;
const TICK_STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/**
 * While there are enough colours, each room keeps its own in every period. A larger site colours
 * only the rooms that use the most.
 *
 * @param {Array<{ roomId: string | null }>} reportRooms By descending kWh.
 * @param {Array<{ id: string }>} siteRooms
 * @returns {Map<string, string>} Colour by room ID, in stacking order.
 */
export function assignRoomColors(reportRooms, siteRooms) {
  const rankedRoomIds = reportRooms.map((room) => room.roomId).filter((id) => id !== null);
  const coloredRoomIds =
    siteRooms.length <= colors.series.length
      ? siteRooms.map((room) => room.id)
      : rankedRoomIds.slice(0, HIGHLIGHTED_ROOM_COUNT);
  return new Map(
    rankedRoomIds
      .filter((roomId) => coloredRoomIds.includes(roomId))
      .map((roomId) => [roomId, colors.series[coloredRoomIds.indexOf(roomId)]]),
  );
}

/**
 * @param {Array<{ startDate: string, rooms: Array<{ roomId: string | null, kWh: number }> }>} buckets
 * @param {Map<string, string>} roomColors Rooms without a colour share one segment.
 * @returns {Array<{ startDate: string, kWh: number | null, segments: object[] }>} `kWh` is null
 *   without samples. Segments are `{ color, baseKWh, kWh }`, from the bottom up.
 */
export function buildBars(buckets, roomColors) {
  return buckets.map(({ startDate, rooms }) => ({
    startDate,
    kWh: rooms.length > 0 ? sumKWh(rooms) : null,
    segments: stackSegments(rooms, roomColors),
  }));
}

/**
 * @param {number} maxKWh The tallest bar.
 * @returns {{ ticksKWh: number[], digits: number }} Zero, the middle and the top of the axis, and
 *   the count of decimals that their labels need.
 */
export function getValueAxis(maxKWh) {
  const minStepKWh = Math.max(maxKWh / 2, MIN_TICK_STEP_KWH);
  const magnitude = 10 ** Math.floor(Math.log10(minStepKWh));
  const stepKWh = TICK_STEP_FACTORS.map((factor) =>
    Number((factor * magnitude).toPrecision(2)),
  ).find((candidateKWh) => candidateKWh >= minStepKWh);
  const [, decimals = ''] = String(stepKWh).split('.');
  return { ticksKWh: [0, stepKWh, 2 * stepKWh], digits: decimals.length };
}

/**
 * @param {Map<string, string>} roomColors
 * @param {string | null} roomId
 * @returns {string} One neutral colour for Unassigned, and another for all rooms without their own.
 */
export function getRoomColor(roomColors, roomId) {
  if (roomId === null) return colors.seriesUnassigned;
  return roomColors.get(roomId) ?? colors.seriesOther;
}

function stackSegments(rooms, roomColors) {
  return [...roomColors.values(), colors.seriesOther, colors.seriesUnassigned]
    .map((color) => ({
      color,
      kWh: sumKWh(rooms.filter((room) => getRoomColor(roomColors, room.roomId) === color)),
    }))
    .filter((segment) => segment.kWh > 0)
    .map((segment, index, segments) => ({ ...segment, baseKWh: sumKWh(segments.slice(0, index)) }));
}
