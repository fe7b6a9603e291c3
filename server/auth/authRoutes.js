import { emailStartSchema, emailVerifySchema } from '@inglenook/domain/requestSchemas';
import { Router } from 'express';
import { requireSession } from '../http/authentication.js';
import { getClientAddress } from '../http/clientAddress.js';
import { parseInput } from '../http/validation.js';
import { sendSignInCode, signInWithCode } from './emailSignInService.js';
import { endSession } from './sessionService.js';

export function createAuthRouter(context) {
  const router = Router();

  router.post('/auth/email/start', async (request, response) => {
    const { email, locale } = parseInput(emailStartSchema, request.body);
    await sendSignInCode(context, { email, locale, clientAddress: getClientAddress(request) });
    response.sendStatus(204);
  });

  router.post('/auth/email/verify', async (request, response) => {
    response.json(await signInWithCode(context, parseInput(emailVerifySchema, request.body)));
  });

  router.delete('/auth/session', requireSession(context), async (request, response) => {
    await endSession(context, { accountId: request.accountId, sessionId: request.sessionId });
    response.sendStatus(204);
  });

  return router;
}
