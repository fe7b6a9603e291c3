export function clampNumber(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

export function roundToStep(value, step) {
  return Math.round(value / step) * step;
}

export function getSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** @returns {number|null} Null for an empty list. */
export function getMean(values) {
  return values.length === 0 ? null : getSum(values) / values.length;
}

/**
 * @param {number[]} values At least one value.
 * @param {number} fraction From 0 to 1; 0.5 gives the median.
 * @returns {number} Interpolated between the two nearest values.
 */
export function getQuantile(values, fraction) {
  const sortedValues = [...values].sort((a, b) => a - b);
  const index = (sortedValues.length - 1) * fraction;
  const lowerValue = sortedValues[Math.floor(index)];
  const upperValue = sortedValues[Math.ceil(index)];
  return lowerValue + (upperValue - lowerValue) * (index % 1);
}
