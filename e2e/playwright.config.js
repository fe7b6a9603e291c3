import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath() {
  const pathsOnPath = CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true }));
  const chromiumPath = process.env.CHROMIUM_PATH ?? pathsOnPath.find(Boolean);
  if (!chromiumPath) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH');
  return chromiumPath;
}

export default defineConfig({
  globalSetup: './testing/exportPreview.js',
  forbidOnly: true,
  reporter: 'list',
  workers: 1,
  timeout: 60_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
});
