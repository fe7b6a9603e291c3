/**
 * @param {Date} date
 * @param {number} durationMs Negative for an earlier date.
 * @returns {Date}
 */
export function addMilliseconds(date, durationMs) {
  return new Date(date.getTime() + durationMs);
}
