/**
 * @template T
 * @param {T[]} items
 * @param {number} columnCount
 * @returns {T[][]} The items in reading order; only the last row can be shorter.
 */
export function splitIntoRows(items, columnCount) {
  const rowCount = Math.ceil(items.length / columnCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/**
 * @param {{ width: number, minColumnWidth: number, gap: number }} layout In points.
 * @returns {number} How many columns fit in `width`; at least 1.
 */
export function getColumnCount({ width, minColumnWidth, gap }) {
  return Math.max(1, Math.floor((width + gap) / (minColumnWidth + gap)));
}
