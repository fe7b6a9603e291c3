/**
 * Splits a series wherever data is missing, so that a chart draws a gap there and not a line.
 *
 * @param {{ timeMs: number, value: number | null }[]} points In chronological order.
 * @param {number} maxGapMs The longest interval between two points that are still joined.
 * @returns {{ timeMs: number, value: number }[][]}
 */
export function splitSeriesAtGaps(points, maxGapMs) {
  const segments = [];
  let previousPoint = null;
  for (const point of points) {
    if (point.value === null) {
      previousPoint = null;
      continue;
    }
    if (!previousPoint || point.timeMs - previousPoint.timeMs > maxGapMs) segments.push([]);
    segments.at(-1).push(point);
    previousPoint = point;
  }
  return segments;
}

/**
 * @param {{ x: number, y: number }[]} coordinates At least one.
 * @param {boolean} isStepped Holds each value until the next one instead of interpolating.
 * @returns {string} SVG path data. One coordinate gives a zero-length line: a dot, with round caps.
 */
export function buildLinePath(coordinates, isStepped) {
  const [start] = coordinates;
  const commands = coordinates.map(({ x, y }) =>
    isStepped ? `H${x.toFixed(1)}V${y.toFixed(1)}` : `L${x.toFixed(1)} ${y.toFixed(1)}`,
  );
  return `M${start.x.toFixed(1)} ${start.y.toFixed(1)}${commands.join('')}`;
}

/**
 * @param {{ x: number, y: number }[]} coordinates At least one.
 * @param {boolean} isStepped
 * @param {number} baselineY
 * @returns {string} SVG path data of the area between the line and `baselineY`.
 */
export function buildAreaPath(coordinates, isStepped, baselineY) {
  return `${buildLinePath(coordinates, isStepped)}V${baselineY}H${coordinates[0].x.toFixed(1)}Z`;
}
