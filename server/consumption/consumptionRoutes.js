import { PERIODS } from '@inglenook/domain/periods';
import { Router } from 'express';
import { z } from 'zod';
import { parseInput, parseRecordId } from '../http/validation.js';
import { getConsumptionReport } from './consumptionService.js';

const MIN_DATE = '1970-01-01';
const MAX_DATE = '2199-12-31';

const dateSchema = z.iso.date().refine((date) => date >= MIN_DATE && date <= MAX_DATE, {
  error: ({ input }) => `must be between ${MIN_DATE} and ${MAX_DATE}, received ${input}`,
});

const consumptionQuerySchema = z.object({
  period: z.enum(PERIODS),
  date: dateSchema.optional(),
});

export function createConsumptionRouter(context) {
  const router = Router();

  router.get('/sites/:siteId/consumption', async (request, response) => {
    const { accountId } = request;
    const siteId = parseRecordId(request.params.siteId);
    const { period, date } = parseInput(consumptionQuerySchema, request.query);
    response.json(await getConsumptionReport(context, { accountId, siteId, period, date }));
  });

  return router;
}
