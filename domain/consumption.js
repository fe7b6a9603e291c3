import { getSum } from './numbers.js';

// Sums are exact because they add whole milliwatt-hours, the resolution of a stored sample.
const MILLIWATT_HOURS_PER_KWH = 1_000_000;
const UNASSIGNED_ROOM_NAME = 'Unassigned';

/**
 * @typedef {object} DeviceConsumption
 * @property {string} deviceId
 * @property {string} name
 * @property {string | null} roomId
 * @property {string | null} roomName
 * @property {Array<number | null>} bucketKWh One sum per bucket; null where it has no sample.
 */

/**
 * @param {Array<{ kWh: number }>} entries
 * @returns {number} kWh, without floating-point drift.
 */
export function sumKWh(entries) {
  const milliwattHours = getSum(entries.map(({ kWh }) => convertToMilliwattHours(kWh)));
  return milliwattHours / MILLIWATT_HOURS_PER_KWH;
}

/**
 * @param {number} kWh
 * @param {number} totalKWh
 * @returns {number} Percentage with one decimal; 0 when `totalKWh` is 0.
 */
export function getSharePct(kWh, totalKWh) {
  if (totalKWh === 0) return 0;
  return Math.round((convertToMilliwattHours(kWh) * 1000) / convertToMilliwattHours(totalKWh)) / 10;
}

/**
 * @param {number} totalKWh
 * @param {number | null} previousTotalKWh
 * @returns {number | null} Signed percentage; null when `previousTotalKWh` is null or 0.
 */
export function getChangePct(totalKWh, previousTotalKWh) {
  if (previousTotalKWh === null || previousTotalKWh === 0) return null;
  return ((totalKWh - previousTotalKWh) / previousTotalKWh) * 100;
}

/**
 * Groups devices by room. Rooms and devices are sorted by descending kWh, with Unassigned
 * (`roomId` null) last. Whatever has no sample is left out, and so is never shown as 0.
 *
 * @param {DeviceConsumption[]} devices
 * @param {string[]} bucketStartDates YYYY-MM-DD, in the order of `bucketKWh`.
 * @returns {{ totalKWh: number, rooms: object[], buckets: object[] }}
 */
export function summarizeConsumption(devices, bucketStartDates) {
  const entries = devices.flatMap(listBucketEntries);
  const totalKWh = sumKWh(entries);
  const rooms = groupEntries(entries, 'roomId')
    .map((roomEntries) => summarizeRoomEntries(roomEntries, totalKWh))
    .sort(compareRooms);
  const buckets = bucketStartDates.map((startDate, bucketIndex) => ({
    startDate,
    rooms: sumKWhByRoom(entries.filter((entry) => entry.bucketIndex === bucketIndex)),
  }));
  return { totalKWh, rooms, buckets };
}

function convertToMilliwattHours(kWh) {
  return Math.round(kWh * MILLIWATT_HOURS_PER_KWH);
}

function listBucketEntries({ deviceId, name, roomId, roomName, bucketKWh }) {
  return bucketKWh
    .map((kWh, bucketIndex) => ({ deviceId, name, roomId, roomName, bucketIndex, kWh }))
    .filter((entry) => entry.kWh !== null);
}

function groupEntries(entries, key) {
  const groups = new Map(entries.map((entry) => [entry[key], []]));
  for (const entry of entries) {
    groups.get(entry[key]).push(entry);
  }
  return [...groups.values()];
}

function sumKWhByRoom(entries) {
  return groupEntries(entries, 'roomId').map((roomEntries) => ({
    roomId: roomEntries[0].roomId,
    kWh: sumKWh(roomEntries),
  }));
}

function sumKWhByDevice(entries) {
  return groupEntries(entries, 'deviceId').map((deviceEntries) => ({
    deviceId: deviceEntries[0].deviceId,
    name: deviceEntries[0].name,
    kWh: sumKWh(deviceEntries),
  }));
}

function summarizeRoomEntries(roomEntries, totalKWh) {
  const [{ roomId, roomName }] = roomEntries;
  const kWh = sumKWh(roomEntries);
  return {
    roomId,
    name: roomName ?? UNASSIGNED_ROOM_NAME,
    kWh,
    sharePct: getSharePct(kWh, totalKWh),
    devices: sumKWhByDevice(roomEntries).sort(compareConsumption),
  };
}

function compareConsumption(first, second) {
  return second.kWh - first.kWh || first.name.localeCompare(second.name);
}

function compareRooms(first, second) {
  if (first.roomId === null) return 1;
  if (second.roomId === null) return -1;
  return compareConsumption(first, second);
}
