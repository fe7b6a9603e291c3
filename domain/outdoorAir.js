// European Air Quality Index (2024). Upper limits in µg/m³, inclusive.
const OUTDOOR_AIR_BANDS = [
  { id: 'good', maxPm25: 5, maxNo2: 10 },
  { id: 'fair', maxPm25: 15, maxNo2: 25 },
  { id: 'moderate', maxPm25: 50, maxNo2: 60 },
  { id: 'poor', maxPm25: 90, maxNo2: 100 },
  { id: 'veryPoor', maxPm25: 140, maxNo2: 150 },
  { id: 'extremelyPoor', maxPm25: Infinity, maxNo2: Infinity },
];

/**
 * @param {{ pm25: number, no2: number }} outdoorAir Concentrations in µg/m³.
 * @returns {string} ID of the band of the worse pollutant.
 */
export function getOutdoorAirBandId({ pm25, no2 }) {
  return OUTDOOR_AIR_BANDS.find((band) => pm25 <= band.maxPm25 && no2 <= band.maxNo2).id;
}
