import { scheduleSchema } from '@inglenook/domain/schedules';
import { Router } from 'express';
import { parseInput, parseRecordId } from '../http/validation.js';
import { getSchedule, saveSchedule } from './scheduleService.js';

export function createScheduleRouter(context) {
  const router = Router();

  router.get('/rooms/:roomId/schedule', async (request, response) => {
    const roomId = parseRecordId(request.params.roomId);
    response.json(await getSchedule(context, { accountId: request.accountId, roomId }));
  });

  router.put('/rooms/:roomId/schedule', async (request, response) => {
    const roomId = parseRecordId(request.params.roomId);
    const schedule = parseInput(scheduleSchema, request.body);
    response.json(await saveSchedule(context, { accountId: request.accountId, roomId, schedule }));
  });

  return router;
}
