import { screen } from '@testing-library/react-native';
import { createHome } from '../../server/testing/factories';
import { setUpServer } from '../testing/forkedServer';
import { openApp } from '../testing/testPhone';
import { fillField, findHeading, pressButton, pressControl } from '../testing/userActions';

const server = setUpServer();

beforeAll(() =>
  server.operatorApi.put(`/operator/guides/${encodeURIComponent('Étoile-200')}`, {
    locale: 'en',
    title: 'Panel heater manual',
    body: '## Child lock\n\nHold both buttons.',
  }),
);

async function openAppWithModel(model) {
  return openApp(
    server,
    await createHome(server, { devices: [{ kind: 'radiator', name: 'Heater', model }] }),
  );
}

async function openDeviceGuide() {
  await pressButton(/Heater/);
  await pressButton(/Guide/);
}

async function openGuideList() {
  await pressControl('tab', 'Settings');
  await pressButton(/Support guides/);
  await screen.findByText('General guides');
}

describe('Acceptance check 12: Support guide', () => {
  it('opens the guide for the device’s model', async () => {
    await openAppWithModel('Étoile-200');

    await openDeviceGuide();

    expect(await findHeading('Child lock')).toBeOnTheScreen();
  });

  it('opens the kind’s guide for a model that has none', async () => {
    await openAppWithModel('TH/2');

    await openDeviceGuide();

    expect(await findHeading('Radiators and valves')).toBeOnTheScreen();
  });

  it('shows an opened guide after a cold start without a network', async () => {
    const phone = await openAppWithModel('Étoile-200');
    await openDeviceGuide();
    await findHeading('Child lock');
    phone.closeApp();
    phone.network.setEnabled(false);

    phone.openApp();
    await openDeviceGuide();

    expect(await findHeading('Child lock')).toBeOnTheScreen();
  });
});

describe('Support guides', () => {
  it('lists the site’s own models first', async () => {
    await openAppWithModel('TH/2');

    await openGuideList();

    const [firstTitle] = screen.getAllByText(/^(TH\/2|Radiators and valves)$/);
    expect(firstTitle).toHaveTextContent('TH/2');
  });

  it('finds a model typed without its case, accent and dash', async () => {
    await openAppWithModel('TH/2');
    await openGuideList();

    await fillField('Search by model or name', 'etoile200');

    expect(await screen.findByText('Panel heater manual')).toBeOnTheScreen();
  });

  it('says so when no guide matches the search', async () => {
    await openAppWithModel('TH/2');
    await openGuideList();

    await fillField('Search by model or name', 'toaster');

    expect(await findHeading('No guide found')).toBeOnTheScreen();
  });
});
