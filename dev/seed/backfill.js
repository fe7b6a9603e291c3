import { computeAirQualityIndex } from '@inglenook/domain/airQuality';
import { estimateHotWaterPct } from '../../bridge/mqtt/appliances/waterHeater.js';
import { insertHistory, insertSamples } from './seedQueries.js';

function buildReadings(state) {
  const { tempC, setpointC, targetC, co2ppm, actualFanSpeed } = state;
  return {
    tempC,
    setpointC: targetC ?? setpointC,
    hotWaterPct: 'waterC' in state ? estimateHotWaterPct(state) : null,
    airQualityIndex: computeAirQualityIndex(state),
    co2ppm,
    fanSpeed: actualFanSpeed,
  };
}

/**
 * Stores a replay as if the bridge had reported it at the time.
 *
 * @param {import('pg').Pool} pool
 * @param {{ history: object[], samples: object[] }} replay From `replayHome`.
 * @param {Record<string, string>} deviceIds The server's ID of each simulated device.
 */
export async function storeReplay(pool, { history, samples }, deviceIds) {
  const states = history.flatMap(({ timeMs, devices }) =>
    Object.entries(devices).map(([id, state]) => ({
      deviceId: deviceIds[id],
      ts: new Date(timeMs),
      ...buildReadings(state),
    })),
  );
  const consumptionSamples = samples.map(({ deviceId, hourStartMs, kWh }) => ({
    deviceId: deviceIds[deviceId],
    hourStart: new Date(hourStartMs),
    kWh,
  }));
  await Promise.all([insertHistory(pool, states), insertSamples(pool, consumptionSamples)]);
}
