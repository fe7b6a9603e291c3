import { hasCapability } from '@inglenook/domain/devices';
import { sizes } from '../theme';
import { hasHotWaterLevel } from './deviceCapabilities';
import { splitIntoRows } from './grid';

const PREFERRED_COLUMN_WIDTH = 210;

/**
 * @param {{ width: number, fontScale: number }} window
 * @returns {number} Two on a phone, more on a tablet, and fewer with large text.
 */
export function getGridColumnCount({ width, fontScale }) {
  const gridWidth = Math.min(width, sizes.gridWidth);
  return Math.max(1, Math.round(gridWidth / (PREFERRED_COLUMN_WIDTH * Math.max(fontScale, 1))));
}

function listGaugeCells(devices) {
  const tanks = devices.filter(hasHotWaterLevel);
  const cells = tanks.map((device) => ({
    id: device.id,
    type: 'hotWater',
    device,
    title: tanks.length > 1 ? device.name : undefined,
  }));
  const hasAirSensor = devices.some((device) => hasCapability(device, 'airQualityIndex'));
  return hasAirSensor ? [...cells, { id: 'indoorAir', type: 'indoorAir' }] : cells;
}

/**
 * The cards of Home. The gauges follow the first row of rooms, so that they show without scrolling.
 *
 * @param {{ rooms: object[], devices: object[], columnCount: number }} grid
 * @returns {{ id: string, cells: { id: string, type: 'room' | 'hotWater' | 'indoorAir' }[] }[]}
 */
export function buildGridRows({ rooms, devices, columnCount }) {
  const roomCells = rooms.map((room) => ({ id: room.id, type: 'room', room }));
  const cells = [
    ...roomCells.slice(0, columnCount),
    ...listGaugeCells(devices),
    ...roomCells.slice(columnCount),
  ];
  return splitIntoRows(cells, columnCount).map((row, index) => ({
    id: `row-${index}`,
    cells: row,
  }));
}
