import { expect } from '@playwright/test';
import { createHome } from '../server/testing/factories.js';
import { openSignedInApp, test } from './testing/fixtures.js';

async function openRadiator(page, server) {
  const home = await createHome(server);
  await openSignedInApp(page, home);
  await page.getByRole('button', { name: /^Radiator/ }).tap();
  return home;
}

test('shows "Sending…" until the bridge acknowledges a setpoint', async ({ page, server }) => {
  const { bridge } = await openRadiator(page, server);
  bridge.isAcknowledging = false;

  await page.getByRole('button', { name: 'Raise the temperature' }).tap();
  const command = await bridge.waitForMessage('command');
  await expect(page.getByText('Sending…')).toBeVisible();
  await bridge.sendAcknowledgement(command);

  await expect(page.getByText('Sending…')).toBeHidden();
  await expect(page.getByText('19.5°', { exact: true })).toBeVisible();
});
