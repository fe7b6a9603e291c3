import { once } from 'node:events';
import path from 'node:path';
import { formatBridgeId } from '@inglenook/domain/bridges';
import ejs from 'ejs';
import express from 'express';
import { TEST_LOGINS } from '../seed/homes.js';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

/** The page shows sign-in codes, so other web sites may neither read it nor post to it. */
function requireSameOrigin(request, response, next) {
  const { origin, host } = request.headers;
  const isSameOrigin = origin === undefined || origin === `http://${host}`;
  if (isSameOrigin && LOOPBACK_HOSTNAMES.includes(request.hostname)) return next();
  response.sendStatus(403);
}

function createHomeRouter(homeRunners) {
  const router = express.Router();

  router.param('homeId', (request, response, next, homeId) => {
    request.runner = homeRunners.find(({ home }) => home.id === homeId);
    if (request.runner) return next();
    response.sendStatus(404);
  });

  router.post('/homes/:homeId/withholding', (request, response) => {
    request.runner.simulator.isIgnoringCommands = request.body?.isOn === 'true';
    response.redirect(303, '/');
  });

  router.post('/homes/:homeId/offline', async (request, response) => {
    await request.runner.setBridgeOffline(request.body?.isOn === 'true');
    response.redirect(303, '/');
  });

  router.post('/homes/:homeId/restart', async (request, response) => {
    await request.runner.restartBridge();
    response.redirect(303, '/');
  });

  return router;
}

function createApp({ homeRunners, mailSink, operatorToken, serverUrl }, previewUrl) {
  const app = express();
  app.engine('ejs', ejs.renderFile);
  app.set('views', path.join(import.meta.dirname, 'views'));
  app.use(requireSameOrigin, express.static(path.join(import.meta.dirname, 'public')));
  app.use(express.urlencoded(), createHomeRouter(homeRunners));

  app.get('/', (request, response) => {
    response.render('page.ejs', {
      homeRunners,
      operatorToken,
      previewUrl,
      serverUrl,
      formatBridgeId,
      logins: TEST_LOGINS,
    });
  });

  app.get('/inbox', (request, response) => {
    response.render('inbox.ejs', { messages: mailSink.listMessages() });
  });

  return app;
}

/**
 * Serves the inbox, the test logins and the bridge switches on loopback.
 *
 * @param {{ port: number, backend: object, previewUrl: string }} options `backend` is the result of
 *   `startBackend`; `port` may be 0.
 * @returns {Promise<{ url: string, stopControlPage: () => Promise<void> }>}
 */
export async function startControlPage({ port, backend, previewUrl }) {
  const server = createApp(backend, previewUrl).listen(port, '127.0.0.1');
  await once(server, 'listening');

  async function stopControlPage() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  return { url: `http://localhost:${server.address().port}`, stopControlPage };
}
