import { SECOND_MS } from '@inglenook/domain/durations';
import { listChosenCities } from './seed/seedQueries.js';
import { getOutdoorTempC, getVariation } from './simulation/outdoorModel.js';

// Short, so that a newly chosen city has weather within seconds.
const FEED_INTERVAL_MS = 3 * SECOND_MS;

function getCondition(variation, tempC) {
  if (variation < -0.3) return 'clear';
  if (variation < 0.2) return 'partlyCloudy';
  if (variation < 0.5) return 'cloudy';
  return tempC < 1 ? 'snow' : 'rain';
}

function buildWeather({ id, name }, now) {
  const tempC = Math.round(getOutdoorTempC(name, now.getTime()));
  return {
    cityId: id,
    tempC,
    condition: getCondition(getVariation(now.getTime()), tempC),
    fetchedAt: now,
  };
}

function buildOutdoorAir({ id }, now) {
  const variation = getVariation(now.getTime());
  return {
    cityId: id,
    pm25: Math.round(10 - 8 * variation),
    no2: Math.round(17 - 12 * variation),
    measuredAt: now,
  };
}

async function publishSamples({ pool, sendOperatorRequest }) {
  const cities = await listChosenCities(pool);
  const now = new Date();
  const snapshots = cities.map((city) => buildWeather(city, now));
  const measurements = cities.map((city) => buildOutdoorAir(city, now));
  await sendOperatorRequest('PUT', '/operator/weather', snapshots);
  await sendOperatorRequest('PUT', '/operator/outdoor-air', measurements);
}

/**
 * Publishes the simulated outdoor conditions through the operator API, as an operator's feed does.
 *
 * @param {{ pool: object, sendOperatorRequest: Function, logger: object }} backend
 * @returns {Promise<{ stopWeatherFeed: () => void }>}
 */
export async function startWeatherFeed(backend) {
  await publishSamples(backend);
  const timer = setInterval(() => {
    publishSamples(backend).catch((error) =>
      backend.logger.warn({ err: error }, 'weather feed failed'),
    );
  }, FEED_INTERVAL_MS);
  return { stopWeatherFeed: () => clearInterval(timer) };
}
