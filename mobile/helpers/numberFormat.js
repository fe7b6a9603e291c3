/** Shown in place of a reading that is unknown. Zero is a reading. */
export const MISSING_VALUE = '–';

// Constructing an Intl.NumberFormat costs far more than formatting with one, above all on Hermes.
const numberFormats = new Map();

function getNumberFormat(language, style, digits) {
  const key = `${language} ${style} ${digits}`;
  if (!numberFormats.has(key)) {
    const options = { style, minimumFractionDigits: digits, maximumFractionDigits: digits };
    numberFormats.set(key, new Intl.NumberFormat(language, options));
  }
  return numberFormats.get(key);
}

/**
 * @param {number | null | undefined} value
 * @param {{ language: string, digits?: number }} options `digits` counts the decimals.
 * @returns {string} For example "1,610" or "20,4".
 */
export function formatNumber(value, { language, digits = 0 }) {
  if (!Number.isFinite(value)) return MISSING_VALUE;
  // Intl keeps the sign of a negative value that rounds to zero: -0.04 would be "-0.0".
  const isRoundedToZero = Number(value.toFixed(digits)) === 0;
  return getNumberFormat(language, 'decimal', digits).format(isRoundedToZero ? 0 : value);
}

/**
 * @param {number | null | undefined} valuePct From 0 to 100.
 * @param {{ language: string, digits?: number }} options `digits` counts the decimals.
 * @returns {string} For example "72%" or "39,5 %".
 */
export function formatPercent(valuePct, { language, digits = 0 }) {
  if (!Number.isFinite(valuePct)) return MISSING_VALUE;
  return getNumberFormat(language, 'percent', digits).format(valuePct / 100);
}
