import { AIR_QUALITY_BANDS, CO2_BREAKPOINTS } from '@inglenook/domain/airQuality';
import { colors } from '../theme';

// The lower limit of the first band, then the upper limit of each band.
const BAND_LIMITS = {
  airQualityIndex: [0, ...AIR_QUALITY_BANDS.map((band) => band.maxIndex)],
  co2ppm: CO2_BREAKPOINTS.map(([co2ppm]) => co2ppm),
};
// Good air lies low in the chart, however small its peak.
const MIN_VISIBLE_BAND_COUNT = 3;
const PEAK_MARGIN_FACTOR = 1.05;

/** @param {string} bandId The `id` of one of AIR_QUALITY_BANDS. */
export function getBandColor(bandId) {
  return colors.airBands[AIR_QUALITY_BANDS.findIndex((band) => band.id === bandId)];
}

/**
 * @param {'airQualityIndex' | 'co2ppm'} field
 * @param {number} peakValue The highest value of `field` in the chart.
 * @returns {{ minValue: number, maxValue: number, bands: object[] }} Props of TimeSeriesChart.
 */
export function getAirChartScale(field, peakValue) {
  const limits = BAND_LIMITS[field];
  const maxValue = Math.max(peakValue * PEAK_MARGIN_FACTOR, limits[MIN_VISIBLE_BAND_COUNT]);
  const bands = colors.airBands
    .map((color, index) => ({ from: limits[index], color }))
    .filter((band) => band.from < maxValue)
    .map((band, index, visibleBands) => ({
      ...band,
      to: visibleBands[index + 1]?.from ?? maxValue,
    }));
  return { minValue: limits[0], maxValue, bands };
}
