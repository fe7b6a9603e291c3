import { DEFAULT_LOCALE } from '@inglenook/domain/accounts';
import { localeSchema } from '@inglenook/domain/fieldSchemas';
import { MAX_CITY_NAME_LENGTH } from '@inglenook/domain/weather';
import { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../http/validation.js';
import { searchCities } from './cityService.js';

const citySearchSchema = z.object({
  query: z.string().max(MAX_CITY_NAME_LENGTH),
  locale: localeSchema.default(DEFAULT_LOCALE),
});

export function createCityRouter(context) {
  const router = Router();

  router.get('/cities', async (request, response) => {
    response.json(await searchCities(context, parseInput(citySearchSchema, request.query)));
  });

  return router;
}
