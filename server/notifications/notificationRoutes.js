import { Router } from 'express';
import { parseRecordId } from '../http/validation.js';
import { listNotifications, markNotificationsRead } from './notificationService.js';

export function createNotificationRouter(context) {
  const router = Router();

  router.get('/notifications', async (request, response) => {
    response.json(await listNotifications(context, request.accountId));
  });

  router.post('/notifications/:notificationId/read', async (request, response) => {
    const notificationId = parseRecordId(request.params.notificationId);
    await markNotificationsRead(context, { accountId: request.accountId, notificationId });
    response.sendStatus(204);
  });

  return router;
}
