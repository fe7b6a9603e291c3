import { fillFanSpeeds, MAX_READING_GAP_MS } from '@inglenook/domain/indoorAir';
import { useDeviceHistory, useDeviceState } from './useDevices';

/**
 * @param {object} ventilation
 * @param {object} sensorHistory From `useAirHistory`.
 * @returns {object} `sensorHistory`, with the ventilation's speeds as its `states`.
 */
export function useFanHistory(ventilation, sensorHistory) {
  const { range, startMs } = sensorHistory;
  const { data: rangeStates = [], isSuccess } = useDeviceHistory(ventilation.id, range);
  // A fan that reports only changes set its initial speed before the range.
  const isStartMissing =
    isSuccess && rangeStates.every(({ ts }) => Date.parse(ts) > startMs + MAX_READING_GAP_MS);
  const { data: weekStates = [] } = useDeviceHistory(
    isStartMissing ? ventilation.id : null,
    'week',
  );
  const liveState = useDeviceState(ventilation.id);

  const fanStates = [...weekStates, ...rangeStates, liveState].filter((state) => state !== null);
  const states = fillFanSpeeds(fanStates, sensorHistory.states, { isOnline: ventilation.online });
  return { ...sensorHistory, states: states.filter(({ ts }) => Date.parse(ts) >= startMs) };
}
