import { getProfileValue, OCCUPANCY_PROFILES, PM25_PROFILE } from './dailyProfiles.js';

const HEAT_CAPACITY_WH_PER_K = 400;
const HEAT_LOSS_W_PER_K = 22;
const INTERNAL_GAIN_W = 45;
const OUTDOOR_CO2_PPM = 420;
const CO2_PPM_PER_PERSON_HOUR = 450;
const LEAKAGE_AIR_CHANGES_PER_HOUR = 0.4;
const AIR_CHANGES_PER_HOUR_PER_FAN_SPEED = 0.9;
const PM25_DEPOSITION_PER_HOUR = 0.8;

export const INITIAL_ROOM_STATE = { tempC: 18, co2ppm: 600, pm25: 4 };

/**
 * Integrates a room's heat, CO₂ and particle balances over one step.
 *
 * @param {{ tempC: number, co2ppm: number, pm25: number }} state
 * @param {{ usage: string, heatW: number, fanSpeed: number }} inputs `heatW` is negative when cooling.
 * @param {{ timeMs: number, localHour: number, durationHours: number, outdoorTempC: number }} step
 * @returns {{ tempC: number, co2ppm: number, pm25: number }}
 */
export function simulateRoom({ tempC, co2ppm, pm25 }, { usage, heatW, fanSpeed }, step) {
  const airChangesPerHour =
    LEAKAGE_AIR_CHANGES_PER_HOUR + AIR_CHANGES_PER_HOUR_PER_FAN_SPEED * fanSpeed;
  const netHeatW = heatW + INTERNAL_GAIN_W - HEAT_LOSS_W_PER_K * (tempC - step.outdoorTempC);
  const co2PerHour =
    CO2_PPM_PER_PERSON_HOUR * getProfileValue(OCCUPANCY_PROFILES[usage], step) -
    airChangesPerHour * (co2ppm - OUTDOOR_CO2_PPM);
  const pm25PerHour =
    getProfileValue(PM25_PROFILE, step) - (airChangesPerHour + PM25_DEPOSITION_PER_HOUR) * pm25;

  return {
    tempC: tempC + (netHeatW * step.durationHours) / HEAT_CAPACITY_WH_PER_K,
    co2ppm: co2ppm + co2PerHour * step.durationHours,
    pm25: pm25 + pm25PerHour * step.durationHours,
  };
}
