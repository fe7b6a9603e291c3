import { clampNumber } from '@inglenook/domain/numbers';
import { snapSetpoint } from '@inglenook/domain/setpoints';

/** The side of the dial's square, in points. Positions are relative to its top left corner. */
export const DIAL_SIZE = 280;

const CENTER = DIAL_SIZE / 2;
const RADIUS = 122;
// Angles are in radians, clockwise from the top. The arc is open at the bottom.
const SWEEP_ANGLE = (260 * Math.PI) / 180;
const MAX_DRAG_FRACTION = 0.75;

/** @returns {number} How far along the arc `setpointC` lies, from 0 to 1. */
export function getSetpointFraction(setpointC, { minC, maxC }) {
  return clampNumber((setpointC - minC) / (maxC - minC), 0, 1);
}

/** @returns {{ x: number, y: number }} The position at `fraction` (0 to 1) of the arc. */
export function getArcPosition(fraction) {
  const angle = (fraction - 0.5) * SWEEP_ANGLE;
  return { x: CENTER + RADIUS * Math.sin(angle), y: CENTER - RADIUS * Math.cos(angle) };
}

/** @returns {string} SVG path data from the start of the arc to `fraction` (0 to 1). */
export function buildArcPath(fraction) {
  const start = getArcPosition(0);
  const end = getArcPosition(fraction);
  const largeArcFlag = fraction * SWEEP_ANGLE > Math.PI ? 1 : 0;
  return `M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

/**
 * @param {object} drag
 * @param {{ x: number, y: number }} drag.position Where the finger is.
 * @param {number} drag.previousSetpointC Kept when the finger crosses the arc's opening, which
 *   would otherwise jump from the minimum to the maximum.
 * @param {{ minC: number, maxC: number, stepC: number }} drag.range
 * @returns {number} The setpoint in °C.
 */
export function getDraggedSetpoint({ position, previousSetpointC, range }) {
  const angle = Math.atan2(position.x - CENTER, CENTER - position.y);
  const fraction = clampNumber(angle / SWEEP_ANGLE + 0.5, 0, 1);
  const previousFraction = getSetpointFraction(previousSetpointC, range);
  if (Math.abs(fraction - previousFraction) > MAX_DRAG_FRACTION) return previousSetpointC;
  return snapSetpoint(range.minC + fraction * (range.maxC - range.minC), range);
}
