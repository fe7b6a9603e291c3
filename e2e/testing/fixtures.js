import { once } from 'node:events';
import { test as baseTest } from '@playwright/test';
import express from 'express';
import getPort from 'get-port';
import { startPreviewProxy } from '../../dev/previewProxy.js';
import { startTestServer } from '../../server/testing/testServer.js';
import { EXPORT_DIRECTORY } from './exportPreview.js';

/** Provides the real server, with the exported preview in front of it at its PUBLIC_URL. */
// eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
async function provideServer({}, use) {
  const port = await getPort();
  const server = await startTestServer({ environment: { PUBLIC_URL: `http://localhost:${port}` } });
  const fileServer = express().use(express.static(EXPORT_DIRECTORY)).listen(0, '127.0.0.1');
  await once(fileServer, 'listening');
  const previewUrl = `http://127.0.0.1:${fileServer.address().port}`;
  const proxy = await startPreviewProxy({ port, serverUrl: server.url, previewUrl });

  await use(server);

  await proxy.stopProxy();
  fileServer.close();
  await server.destroyServer();
}

export const test = baseTest.extend({
  server: [provideServer, { scope: 'worker' }],
  baseURL: ({ server }, use) => use(server.config.publicUrl),
});

/** Opens the app with a session that was created through the API. */
export async function openSignedInApp(page, { token, account }) {
  await page.goto('/api/health');
  await page.evaluate(
    (session) => localStorage.setItem('session', session),
    JSON.stringify({ token, account }),
  );
  await page.goto('/');
}
