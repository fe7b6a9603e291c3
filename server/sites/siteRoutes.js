import { siteUpdateSchema } from '@inglenook/domain/requestSchemas';
import { Router } from 'express';
import { parseInput, parseRecordId } from '../http/validation.js';
import { listSiteSummaries } from './siteListService.js';
import { editSite, getSiteSnapshot, removeSite } from './siteService.js';

export function createSiteRouter(context) {
  const router = Router();

  router.get('/sites', async (request, response) => {
    response.json(await listSiteSummaries(context, request.accountId));
  });

  router.get('/sites/:siteId', async (request, response) => {
    const siteId = parseRecordId(request.params.siteId);
    response.json(await getSiteSnapshot(context, { accountId: request.accountId, siteId }));
  });

  router.patch('/sites/:siteId', async (request, response) => {
    const siteId = parseRecordId(request.params.siteId);
    const changes = parseInput(siteUpdateSchema, request.body);
    response.json(await editSite(context, { accountId: request.accountId, siteId, changes }));
  });

  router.delete('/sites/:siteId', async (request, response) => {
    const siteId = parseRecordId(request.params.siteId);
    await removeSite(context, { accountId: request.accountId, siteId });
    response.sendStatus(204);
  });

  return router;
}
