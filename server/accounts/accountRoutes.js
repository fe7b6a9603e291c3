import { accountUpdateSchema } from '@inglenook/domain/requestSchemas';
import { Router } from 'express';
import { parseInput } from '../http/validation.js';
import { editAccount, getAccount, removeAccount } from './accountService.js';

export function createAccountRouter(context) {
  const router = Router();

  router.get('/account', async (request, response) => {
    response.json(await getAccount(context, request.accountId));
  });

  router.patch('/account', async (request, response) => {
    const changes = parseInput(accountUpdateSchema, request.body);
    response.json(await editAccount(context, { accountId: request.accountId, changes }));
  });

  router.delete('/account', async (request, response) => {
    await removeAccount(context, request.accountId);
    response.sendStatus(204);
  });

  return router;
}
