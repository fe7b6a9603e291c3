export const MAX_AIR_QUALITY_INDEX = 500;

/** The indoor bands, from best to worst. */
export const AIR_QUALITY_BANDS = [
  { id: 'good', minIndex: 0, maxIndex: 50 },
  { id: 'fair', minIndex: 51, maxIndex: 100 },
  { id: 'poor', minIndex: 101, maxIndex: 150 },
  { id: 'veryPoor', minIndex: 151, maxIndex: 200 },
  { id: 'severe', minIndex: 201, maxIndex: MAX_AIR_QUALITY_INDEX },
];

// Pairs of concentration and index. PM2.5 is in µg/m³ (US EPA, 2024).
const PM25_BREAKPOINTS = [
  [0, 0],
  [9, 50],
  [35.4, 100],
  [55.4, 150],
  [125.4, 200],
  [225.4, 300],
  [325.4, 500],
];

// CO₂ is in ppm, at the thresholds of French (800, 1500) and German (1000, 2000) guidance.
export const CO2_BREAKPOINTS = [
  [400, 0],
  [800, 50],
  [1000, 100],
  [1500, 150],
  [2000, 200],
  [5000, 500],
];

function interpolateIndex(concentration, breakpoints) {
  const upperPosition = breakpoints.findIndex(([limit]) => concentration <= limit);
  if (upperPosition === -1) return MAX_AIR_QUALITY_INDEX;
  if (upperPosition === 0) return 0;

  const [lowerLimit, lowerIndex] = breakpoints[upperPosition - 1];
  const [upperLimit, upperIndex] = breakpoints[upperPosition];
  const fraction = (concentration - lowerLimit) / (upperLimit - lowerLimit);
  return Math.round(lowerIndex + fraction * (upperIndex - lowerIndex));
}

/**
 * @param {{ pm25?: number|null, co2ppm?: number|null }} concentrations PM2.5 in µg/m³.
 * @returns {number|null} The worse pollutant's index from 0 to 500, or null without either.
 */
export function computeAirQualityIndex({ pm25 = null, co2ppm = null }) {
  if (pm25 === null && co2ppm === null) return null;
  return Math.max(
    interpolateIndex(pm25 ?? 0, PM25_BREAKPOINTS),
    interpolateIndex(co2ppm ?? 0, CO2_BREAKPOINTS),
  );
}

/** @returns {{ id: string, minIndex: number, maxIndex: number }} One of AIR_QUALITY_BANDS. */
export function getAirQualityBand(airQualityIndex) {
  return AIR_QUALITY_BANDS.find((band) => airQualityIndex <= band.maxIndex);
}
