import { expect } from '@playwright/test';
import { signInAccount } from '../server/testing/factories.js';
import { connectBridge } from '../server/testing/scriptedBridge.js';
import { openSignedInApp, test } from './testing/fixtures.js';

test("lists a bridge's devices on Home after pairing", async ({ page, server }) => {
  const bridge = await connectBridge(server);
  await openSignedInApp(page, await signInAccount(server));

  await page.getByRole('textbox', { name: 'Bridge ID' }).fill(bridge.bridgeId.toLowerCase());
  await page.getByRole('textbox', { name: 'Site name' }).fill('Cottage');
  await page.getByRole('button', { name: 'Pair bridge' }).tap();

  await expect(page.getByRole('button', { name: /^Radiator/ })).toBeVisible();
});
