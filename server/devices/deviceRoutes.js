import { HISTORY_DURATIONS_MS, HISTORY_RANGES } from '@inglenook/domain/deviceStates';
import { deviceUpdateSchema } from '@inglenook/domain/requestSchemas';
import { Router } from 'express';
import { z } from 'zod';
import { parseInput, parseRecordId } from '../http/validation.js';
import { editDevice, getDeviceHistory } from './deviceService.js';

const historyQuerySchema = z.object({
  range: z.enum(HISTORY_RANGES).default('day'),
});

export function createDeviceRouter(context) {
  const router = Router();

  router.patch('/devices/:deviceId', async (request, response) => {
    const deviceId = parseRecordId(request.params.deviceId);
    const changes = parseInput(deviceUpdateSchema, request.body);
    response.json(await editDevice(context, { accountId: request.accountId, deviceId, changes }));
  });

  router.get('/devices/:deviceId/history', async (request, response) => {
    const { range } = parseInput(historyQuerySchema, request.query);
    const history = await getDeviceHistory(context, {
      accountId: request.accountId,
      deviceId: parseRecordId(request.params.deviceId),
      durationMs: HISTORY_DURATIONS_MS[range],
    });
    response.json(history);
  });

  return router;
}
