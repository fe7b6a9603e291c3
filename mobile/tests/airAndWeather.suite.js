import { HOUR_MS, MINUTE_MS } from '@inglenook/domain/durations';
import { screen } from '@testing-library/react-native';
import { requireSuccess } from '../../server/testing/apiClient';
import { addRoom, createHome } from '../../server/testing/factories';
import { addCity } from '../../server/testing/testCities';
import { setUpServer } from '../testing/forkedServer';
import { openApp } from '../testing/testPhone';
import { fillField, findButton, pressButton, pressControl } from '../testing/userActions';

// A Wednesday, 60 hours into the week.
const NOW = '2027-01-13T12:00:00Z';

const server = setUpServer({ now: NOW });

function getPastTime(ageMs) {
  return new Date(Date.parse(NOW) - ageMs);
}

describe('Indoor air', () => {
  const buildSensor = (localId, airQualityIndex, fields) => ({
    kind: 'interface',
    localId,
    readings: { airQualityIndex },
    ...fields,
  });

  const createVentilatedHome = (airQualityIndex) =>
    createHome(server, {
      devices: [buildSensor('sensor', airQualityIndex), { kind: 'ventilation' }],
    });

  const openIndoorAir = async (home) => {
    openApp(server, home);
    await pressButton('Indoor air');
  };

  it('shows the worst sensor on Home and names its room', async () => {
    const devices = [buildSensor('study', 30), buildSensor('bedroom', 160)];
    const home = await createHome(server, { devices });
    await addRoom(home, 'Bedroom', [home.devices.bedroom]);

    openApp(server, home);

    expect(await findButton('Indoor air')).toHaveTextContent(/Very poor.*Bedroom/);
  });

  it("does not rate the air from an offline sensor's last reading", async () => {
    openApp(
      server,
      await createHome(server, { devices: [buildSensor('study', 30, { online: false })] }),
    );

    expect(await findButton('Indoor air')).toHaveTextContent(/Offline/);
  });

  it('draws the last 24 hours on Home', async () => {
    const home = await createVentilatedHome(30);
    await home.bridge.sendState('sensor', { airQualityIndex: 80 }, getPastTime(2 * HOUR_MS));

    openApp(server, home);

    expect(await screen.findByLabelText('Worst index in the last 24 hours: 80')).toBeOnTheScreen();
  });

  it('draws no sparkline for a new sensor', async () => {
    // The Indoor air screen shows when the history that both screens share has loaded.
    await openIndoorAir(await createVentilatedHome(30));
    await screen.findByText(/^Worst 30 at/);

    await pressButton('Back');
    await findButton('Indoor air');

    expect(screen.queryByLabelText(/^Worst index in the last/)).not.toBeOnTheScreen();
  });

  it("keeps a short peak as the worst moment, in the site's time zone", async () => {
    const home = await createVentilatedHome(30);
    await home.bridge.sendState('sensor', { airQualityIndex: 121 });
    await home.bridge.sendState('sensor', { airQualityIndex: 40 });

    await openIndoorAir(home);

    expect(await screen.findByText(/^Worst 121 at 13:\d\d$/)).toBeOnTheScreen();
  });

  it('raises the ventilation with one tap when the air is poor', async () => {
    await openIndoorAir(await createVentilatedHome(120));

    await pressButton('Turn up the ventilation');

    expect(await screen.findByRole('radio', { name: '4', checked: true })).toBeOnTheScreen();
  });

  it('says so when the ventilation already runs at its top speed in poor air', async () => {
    const ventilation = { kind: 'ventilation', maxFanSpeed: 3, readings: { fanSpeed: 3 } };

    await openIndoorAir(
      await createHome(server, { devices: [buildSensor('sensor', 120), ventilation] }),
    );

    expect(await screen.findByText('Running at top speed')).toBeOnTheScreen();
  });

  it('charts a fan speed that was set before the last 24 hours', async () => {
    const home = await createVentilatedHome(30);
    await home.bridge.sendState('ventilation', { fanSpeed: 1 }, getPastTime(48 * HOUR_MS));
    await home.bridge.sendState('sensor', { airQualityIndex: 40 }, getPastTime(HOUR_MS));

    await openIndoorAir(home);

    expect(await screen.findByText('Speed 1 to 2')).toBeOnTheScreen();
  });

  it('does not offer more ventilation when the air is good', async () => {
    await openIndoorAir(await createVentilatedHome(30));

    await screen.findByText('No need to air the room.');
    expect(screen.queryByRole('button', { name: 'Turn up the ventilation' })).toBeNull();
  });
});

describe('Weather', () => {
  const addCityWithWeather = async (name, ageMs = 0) => {
    const cityId = await addCity(server, { name });
    const snapshot = { cityId, tempC: 4.2, condition: 'fog', fetchedAt: getPastTime(ageMs) };
    await requireSuccess(server.operatorApi.put('/operator/weather', [snapshot]));
    return cityId;
  };

  const createHomeInCity = async (cityId) => {
    const home = await createHome(server);
    return { ...home, account: await requireSuccess(home.api.patch('/account', { cityId })) };
  };

  it('shows the weather of the city chosen from the card', async () => {
    await addCityWithWeather('Orléans');
    openApp(server, await createHome(server));

    await pressButton(/Choose your city/);
    await fillField('Search for a city', 'orle');
    await pressControl('radio', /Orléans/);

    expect(await screen.findByText('4 °C · Orléans')).toBeOnTheScreen();
  });

  it("prefers the site's city to the account's", async () => {
    const home = await createHomeInCity(await addCityWithWeather('Lille'));
    await home.api.patch(`/sites/${home.siteId}`, { cityId: await addCityWithWeather('Annecy') });

    openApp(server, home);

    expect(await screen.findByText('4 °C · Annecy')).toBeOnTheScreen();
  });

  it("changes the site's own city from the card", async () => {
    const home = await createHome(server);
    await home.api.patch(`/sites/${home.siteId}`, { cityId: await addCityWithWeather('Tours') });
    await addCityWithWeather('Blois');
    openApp(server, home);

    await pressButton(/Tours/);
    await fillField('Search for a city', 'blois');
    await pressControl('radio', 'Blois');

    expect(await screen.findByText('4 °C · Blois')).toBeOnTheScreen();
  });

  it('rates the outdoor air by the worse pollutant', async () => {
    const cityId = await addCity(server, { name: 'Grenoble' });
    await server.operatorApi.put('/operator/outdoor-air', [
      { cityId, pm25: 3, no2: 70, measuredAt: NOW },
    ]);

    openApp(server, await createHomeInCity(cityId));

    expect(await screen.findByText('Air is poor')).toBeOnTheScreen();
  });

  it('gives the age of a snapshot older than an hour', async () => {
    openApp(server, await createHomeInCity(await addCityWithWeather('Nantes', 3 * HOUR_MS)));

    expect(await screen.findByText('3 hours ago')).toBeOnTheScreen();
  });

  it('keeps the last snapshot, with its age, when it cannot refresh', async () => {
    const cityId = await addCityWithWeather('Dijon', 20 * MINUTE_MS);
    const phone = openApp(server, await createHomeInCity(cityId));
    await screen.findByText('4 °C · Dijon');

    phone.network.setEnabled(false);

    expect(await screen.findByText(/^2\d minutes ago$/)).toBeOnTheScreen();
  });

  it('hides a snapshot older than a day', async () => {
    const cityId = await addCityWithWeather('Brest', 25 * HOUR_MS);
    await server.operatorApi.put('/operator/outdoor-air', [
      { cityId, pm25: 3, no2: 5, measuredAt: NOW },
    ]);

    openApp(server, await createHomeInCity(cityId));

    await screen.findByText('Air is good');
    expect(screen.queryByText('Fog')).toBeNull();
  });

  it('says in Settings that the city has no recent weather', async () => {
    openApp(server, await createHomeInCity(await addCityWithWeather('Metz', 25 * HOUR_MS)));

    await pressControl('tab', 'Settings');

    expect(await screen.findByText('No recent weather for this city')).toBeOnTheScreen();
  });
});
