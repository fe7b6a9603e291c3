import { Router } from 'express';
import { pingDatabase } from '../database/healthQueries.js';

export function createHealthRouter({ pool }) {
  const router = Router();

  router.get('/health', async (request, response) => {
    await pingDatabase(pool);
    response.json({ status: 'ok' });
  });

  return router;
}
