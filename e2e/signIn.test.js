import { expect } from '@playwright/test';
import { createHome } from '../server/testing/factories.js';
import { test } from './testing/fixtures.js';

test('opens Home after sign-in with the emailed code', async ({ page, server }) => {
  const { account } = await createHome(server, { siteName: 'Cottage' });
  await page.goto('/');

  await page.getByRole('textbox', { name: 'Email' }).fill(account.email);
  await page.getByRole('button', { name: 'Email me a code' }).tap();
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
  await page.getByRole('textbox', { name: 'Code' }).fill(server.readSignInCode(account.email));

  await expect(page.getByRole('heading', { name: 'Cottage' })).toBeVisible();
});
