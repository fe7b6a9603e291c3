import { commandSchema } from '@inglenook/domain/requestSchemas';
import { Router } from 'express';
import { parseInput, parseRecordId } from '../http/validation.js';
import { getCommand, submitCommand } from './commandService.js';

export function createCommandRouter(context) {
  const router = Router();

  router.post('/commands', async (request, response) => {
    const { accountId } = request;
    const command = parseInput(commandSchema, request.body);
    response.status(202).json(await submitCommand(context, { accountId, command }));
  });

  router.get('/commands/:commandId', async (request, response) => {
    const commandId = parseRecordId(request.params.commandId);
    response.json(await getCommand(context, { accountId: request.accountId, commandId }));
  });

  return router;
}
