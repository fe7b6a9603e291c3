import { getAirQualityBand } from '@inglenook/domain/airQuality';
import { HISTORY_DURATIONS_MS } from '@inglenook/domain/deviceStates';
import { hasCapability } from '@inglenook/domain/devices';
import { rankAirSensors } from '@inglenook/domain/indoorAir';
import { useTranslation } from 'react-i18next';
import { getBandColor } from '../helpers/airBands';
import { getReadingColor } from '../helpers/availability';
import { colors } from '../theme';
import { useUnreachableBridgeIds } from './useBridges';
import {
  useDeviceHistory,
  useDevices,
  useDeviceState,
  useDeviceStates,
  useGetDeviceAvailability,
} from './useDevices';
import { useNow } from './useNow';

/**
 * @returns {object[]} The site's devices that measure air quality, worst air first. Here `online`
 *   is also false when the device's bridge is unreachable.
 */
export function useAirSensors() {
  const unreachableBridgeIds = useUnreachableBridgeIds();
  const sensors = useDevices()
    .filter((device) => hasCapability(device, 'airQualityIndex'))
    .map((device) => ({
      ...device,
      online: device.online && !unreachableBridgeIds.includes(device.bridgeId),
    }));
  return rankAirSensors(sensors, useDeviceStates(sensors));
}

/**
 * @param {object} sensor From `useAirSensors`.
 * @returns The sensor's last readings, with their `bandId`, `color`, `word` and `advice`. An
 *   offline sensor has no band: its last index says nothing about the air now.
 */
export function useAirReading(sensor) {
  const { t } = useTranslation('air');
  const { airQualityIndex = null, co2ppm = null } = useDeviceState(sensor.id) ?? {};
  const getAvailability = useGetDeviceAvailability();
  const reading = { airQualityIndex, co2ppm, bandId: null, color: colors.textDisabled };

  if (!sensor.online) return { ...reading, word: t('offline'), advice: t('offlineHint') };
  if (airQualityIndex === null) {
    return { ...reading, word: t('noReading'), advice: t('noReadingHint') };
  }

  const bandId = getAirQualityBand(airQualityIndex).id;
  return {
    ...reading,
    bandId,
    color: getReadingColor(getAvailability(sensor), getBandColor(bandId)),
    word: t(`bands.${bandId}`),
    advice: t(`advice.${bandId}`),
  };
}

/**
 * @param {string | null} deviceId
 * @param {'day' | 'week'} range
 * @returns {{ query: object, states: object[], range: string, startMs: number, endMs: number }}
 *   `states` is the stored history followed by the live state, so that a chart reaches the present.
 */
export function useAirHistory(deviceId, range) {
  const query = useDeviceHistory(deviceId, range);
  const liveState = useDeviceState(deviceId);
  const endMs = useNow();
  const startMs = endMs - HISTORY_DURATIONS_MS[range];

  const storedStates = query.data ?? [];
  const isLiveStateNewer = liveState && storedStates.every((state) => state.ts < liveState.ts);
  const states = (isLiveStateNewer ? [...storedStates, liveState] : storedStates).filter(
    (state) => Date.parse(state.ts) >= startMs,
  );
  return { query, states, range, startMs, endMs };
}
