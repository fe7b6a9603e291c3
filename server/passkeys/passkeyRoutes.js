import { idSchema } from '@inglenook/domain/fieldSchemas';
import { Router } from 'express';
import { z } from 'zod';
import { getClientAddress } from '../http/clientAddress.js';
import { parseInput, parseRecordId } from '../http/validation.js';
import {
  listPasskeys,
  registerPasskey,
  removePasskey,
  startPasskeyRegistration,
} from './passkeyService.js';
import { signInWithPasskey, startPasskeySignIn } from './passkeySignInService.js';

// WebAuthn's maximum of 1,023 bytes, in base64url.
const MAX_CREDENTIAL_ID_LENGTH = 1364;

// @simplewebauthn/server validates the credential's other fields.
const challengeResponseSchema = z.object({
  challengeId: idSchema,
  credential: z.looseObject({ id: z.base64url().min(1).max(MAX_CREDENTIAL_ID_LENGTH) }),
});

export function createPasskeySignInRouter(context) {
  const router = Router();

  router.post('/auth/passkey/options', async (request, response) => {
    response.json(await startPasskeySignIn(context, getClientAddress(request)));
  });

  router.post('/auth/passkey/verify', async (request, response) => {
    const challengeResponse = parseInput(challengeResponseSchema, request.body);
    response.json(await signInWithPasskey(context, challengeResponse));
  });

  return router;
}

export function createPasskeyRouter(context) {
  const router = Router();

  router.get('/account/passkeys', async (request, response) => {
    response.json(await listPasskeys(context, request.accountId));
  });

  router.post('/account/passkeys/options', async (request, response) => {
    response.json(await startPasskeyRegistration(context, request.accountId));
  });

  router.post('/account/passkeys/verify', async (request, response) => {
    const { accountId } = request;
    const challengeResponse = parseInput(challengeResponseSchema, request.body);
    response.status(201).json(await registerPasskey(context, { accountId, ...challengeResponse }));
  });

  router.delete('/account/passkeys/:passkeyId', async (request, response) => {
    const passkeyId = parseRecordId(request.params.passkeyId);
    await removePasskey(context, { accountId: request.accountId, passkeyId });
    response.sendStatus(204);
  });

  return router;
}
