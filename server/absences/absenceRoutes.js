import { absenceCreationSchema, absenceUpdateSchema } from '@inglenook/domain/absences';
import { Router } from 'express';
import { parseInput, parseRecordId } from '../http/validation.js';
import { cancelAbsence, createAbsence, editAbsence } from './absenceService.js';

export function createAbsenceRouter(context) {
  const router = Router();

  router.post('/sites/:siteId/absences', async (request, response) => {
    const siteId = parseRecordId(request.params.siteId);
    const fields = parseInput(absenceCreationSchema, request.body);
    const absence = await createAbsence(context, { accountId: request.accountId, siteId, fields });
    response.status(201).json(absence);
  });

  router.patch('/absences/:absenceId', async (request, response) => {
    const absenceId = parseRecordId(request.params.absenceId);
    const changes = parseInput(absenceUpdateSchema, request.body);
    response.json(await editAbsence(context, { accountId: request.accountId, absenceId, changes }));
  });

  router.post('/absences/:absenceId/cancel', async (request, response) => {
    const absenceId = parseRecordId(request.params.absenceId);
    response.json(await cancelAbsence(context, { accountId: request.accountId, absenceId }));
  });

  return router;
}
