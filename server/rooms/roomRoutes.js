import { roomCreationSchema, roomUpdateSchema } from '@inglenook/domain/requestSchemas';
import { Router } from 'express';
import { parseInput, parseRecordId } from '../http/validation.js';
import { createRoom, editRoom, removeRoom } from './roomService.js';

export function createRoomRouter(context) {
  const router = Router();

  router.post('/sites/:siteId/rooms', async (request, response) => {
    const siteId = parseRecordId(request.params.siteId);
    const { name } = parseInput(roomCreationSchema, request.body);
    const room = await createRoom(context, { accountId: request.accountId, siteId, name });
    response.status(201).json(room);
  });

  router.patch('/rooms/:roomId', async (request, response) => {
    const roomId = parseRecordId(request.params.roomId);
    const changes = parseInput(roomUpdateSchema, request.body);
    response.json(await editRoom(context, { accountId: request.accountId, roomId, changes }));
  });

  router.delete('/rooms/:roomId', async (request, response) => {
    const roomId = parseRecordId(request.params.roomId);
    await removeRoom(context, { accountId: request.accountId, roomId });
    response.sendStatus(204);
  });

  return router;
}
