import { MAX_REQUEST_BYTES } from '@inglenook/domain/limits';
import express from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { requireOperator, requireSession } from './authentication.js';
import { createErrorHandler, rejectUnknownRoute } from './errorHandler.js';
import { OPERATOR_ROUTERS, PUBLIC_ROUTERS, SESSION_ROUTERS } from './routers.js';
import { rejectUnstorableText, rejectUnstorableUrl } from './validation.js';

// Headers hold tokens and queries hold users' text, so neither is logged.
const LOG_SERIALIZERS = {
  req: ({ method, url }) => ({ method, path: url.split('?')[0] }),
  res: ({ headersSent, statusCode }) => ({ statusCode: headersSent ? statusCode : null }),
};

// A phone's HTTP cache would keep an account's data on disk after sign-out.
function forbidCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/**
 * @param {object} context
 * @returns {import('express').Express}
 */
export function createApp(context) {
  const createRouters = (factories) => factories.map((createRouter) => createRouter(context));
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);

  app.use(
    pinoHttp({ logger: context.logger, serializers: LOG_SERIALIZERS, wrapSerializers: false }),
  );
  app.use(helmet(), forbidCaching, rejectUnstorableUrl);
  app.use(express.json({ limit: MAX_REQUEST_BYTES, reviver: rejectUnstorableText }));

  app.use(createRouters(PUBLIC_ROUTERS));
  app.use(
    '/operator',
    requireOperator(context),
    createRouters(OPERATOR_ROUTERS),
    rejectUnknownRoute,
  );
  app.use(requireSession(context), createRouters(SESSION_ROUTERS), rejectUnknownRoute);
  app.use(createErrorHandler(context));
  return app;
}
