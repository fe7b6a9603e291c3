import { normalizeBridgeId } from '@inglenook/domain/bridges';
import { existingSitePairingSchema, newSitePairingSchema } from '@inglenook/domain/requestSchemas';
import { Router } from 'express';
import { z } from 'zod';
import { getClientAddress } from '../http/clientAddress.js';
import { parseInput } from '../http/validation.js';
import { setContract } from './contractService.js';
import { pairBridge } from './pairingService.js';
import { registerBridge } from './registrationService.js';
import { removeBridge } from './removalService.js';
import { retryUpdate } from './updateService.js';

const contractSchema = z.object({ supervisionContract: z.boolean() });

export function createRegistrationRouter(context) {
  const router = Router();

  router.post('/bridge/register', async (request, response) => {
    response.status(201).json(await registerBridge(context, getClientAddress(request)));
  });

  return router;
}

export function createBridgeRouter(context) {
  const router = Router();

  router.post('/bridges', async (request, response) => {
    const schema = request.body?.siteId ? existingSitePairingSchema : newSitePairingSchema;
    const bridge = await pairBridge(context, {
      accountId: request.accountId,
      clientAddress: getClientAddress(request),
      pairing: parseInput(schema, request.body),
    });
    response.status(201).json(bridge);
  });

  router.post('/bridges/:bridgeId/update', async (request, response) => {
    const bridgeId = normalizeBridgeId(request.params.bridgeId);
    const bridge = await retryUpdate(context, { accountId: request.accountId, bridgeId });
    response.status(202).json(bridge);
  });

  router.delete('/bridges/:bridgeId', async (request, response) => {
    const bridgeId = normalizeBridgeId(request.params.bridgeId);
    await removeBridge(context, { accountId: request.accountId, bridgeId });
    response.sendStatus(204);
  });

  return router;
}

export function createContractRouter(context) {
  const router = Router();

  router.put('/bridges/:bridgeId/contract', async (request, response) => {
    const bridgeId = normalizeBridgeId(request.params.bridgeId);
    const { supervisionContract } = parseInput(contractSchema, request.body);
    await setContract(context, { bridgeId, supervisionContract });
    response.sendStatus(204);
  });

  return router;
}
