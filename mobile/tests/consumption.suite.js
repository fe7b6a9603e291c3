import { fireEvent, screen } from '@testing-library/react-native';
import { addRoom, createHome } from '../../server/testing/factories';
import { buildSamples, uploadSamples } from '../../server/testing/testSamples';
import { setUpServer } from '../testing/forkedServer';
import { openApp } from '../testing/testPhone';
import { findButton, pressButton, pressControl } from '../testing/userActions';

const MONDAY = '2027-01-11T00:00:00Z';
const PREVIOUS_MONDAY = '2027-01-04T00:00:00Z';
// A Wednesday, 60 hours into the week.
const NOW = '2027-01-13T12:00:00Z';

const server = setUpServer({ now: NOW });

describe('Consumption', () => {
  /** This week, the living room has used 3 kWh and the bathroom 1 kWh. */
  const createMeteredHome = async () => {
    const devices = [{ kind: 'radiator' }, { kind: 'towelWarmer' }, { kind: 'ventilation' }];
    const home = await createHome(server, { timezone: 'UTC', devices });
    await addRoom(home, 'Living room', [home.devices.radiator]);
    await addRoom(home, 'Bathroom', [home.devices.towelWarmer]);
    await uploadSamples(home.bridge, [
      ...buildSamples({ localId: 'radiator', startAt: MONDAY, hourCount: 3 }),
      ...buildSamples({ localId: 'towelWarmer', startAt: '2027-01-12T07:00:00Z' }),
    ]);
    return home;
  };

  const openConsumption = async (home) => {
    const phone = openApp(server, home);
    await pressControl('tab', 'Consumption');
    return phone;
  };

  it('Acceptance check 6: Weekly consumption shows 75.0% and 25.0% for rooms with 3 kWh and 1 kWh', async () => {
    await openConsumption(await createMeteredHome());

    await pressControl('radio', 'Week');

    expect(await findButton('75.0%')).toHaveTextContent(/Living room/);
    expect(screen.getByRole('button', { name: '25.0%' })).toHaveTextContent(/Bathroom/);
  });

  it('Acceptance check 7: Empty consumption period shows the empty message for the year of a new bridge', async () => {
    await openConsumption(await createHome(server));

    await pressControl('radio', 'Year');

    await screen.findByText('2027');
    expect(await screen.findByText('No consumption yet for this period.')).toBeOnTheScreen();
  });

  it('does not step past the present', async () => {
    await openConsumption(await createHome(server));

    expect(await findButton('Next week')).toBeDisabled();
  });

  it('steps back to the previous week', async () => {
    const home = await createMeteredHome();
    await uploadSamples(home.bridge, buildSamples({ startAt: PREVIOUS_MONDAY, kWh: 7 }));
    await openConsumption(home);

    await pressButton('Previous week');

    expect(await findButton('7.0 kWh')).toHaveTextContent(/Living room/);
  });

  it('compares the total with the same time last week', async () => {
    const home = await createMeteredHome();
    const samples = buildSamples({ startAt: PREVIOUS_MONDAY, hourCount: 168, kWh: 0.1 });
    await uploadSamples(home.bridge, samples);

    await openConsumption(home);

    expect(await screen.findByText('33% less')).toBeOnTheScreen();
  });

  it("shows the selected bar's value", async () => {
    await openConsumption(await createMeteredHome());
    const chart = await screen.findByRole('adjustable', { name: 'Consumption by day' });

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(await screen.findByText('Tue 12 Jan · 1.0 kWh')).toBeOnTheScreen();
  });

  it('breaks a room down by device', async () => {
    await openConsumption(await createMeteredHome());

    await pressButton('Bathroom');

    expect(await screen.findByText('Towel warmer')).toBeOnTheScreen();
  });

  it('names a device that does not measure energy', async () => {
    await openConsumption(await createMeteredHome());

    expect(await screen.findByText(/^Ventilation doesn’t measure energy/)).toBeOnTheScreen();
  });

  it('offers Retry for a period that cannot load', async () => {
    const phone = await openConsumption(await createHome(server));
    phone.network.setEnabled(false);

    await pressControl('radio', 'Month');

    expect(await findButton('Retry')).toBeOnTheScreen();
  });
});
