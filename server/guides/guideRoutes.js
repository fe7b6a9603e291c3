import {
  createLineSchema,
  localeSchema,
  supportedLocaleSchema,
} from '@inglenook/domain/fieldSchemas';
import { MAX_MODEL_LENGTH } from '@inglenook/domain/limits';
import { Router } from 'express';
import { z } from 'zod';
import { getAccount } from '../accounts/accountService.js';
import { parseInput } from '../http/validation.js';
import { getGuide, listGuides, saveGuide } from './guideService.js';

const MAX_TITLE_LENGTH = 100;

const guideQuerySchema = z.object({ locale: localeSchema.optional() });

const guideSchema = z.object({
  model: createLineSchema(MAX_MODEL_LENGTH),
  locale: supportedLocaleSchema,
  title: createLineSchema(MAX_TITLE_LENGTH),
  body: z.string().trim().min(1),
});

async function getRequestLocale(context, request) {
  const { locale } = parseInput(guideQuerySchema, request.query);
  return locale ?? (await getAccount(context, request.accountId)).locale;
}

export function createGuideRouter(context) {
  const router = Router();

  router.get('/guides', async (request, response) => {
    response.json(await listGuides(context, await getRequestLocale(context, request)));
  });

  router.get('/guides/:guideId', async (request, response) => {
    const locale = await getRequestLocale(context, request);
    response.json(await getGuide(context, request.params.guideId, locale));
  });

  return router;
}

export function createOperatorGuideRouter(context) {
  const router = Router();

  router.put('/guides/:model', async (request, response) => {
    await saveGuide(
      context,
      parseInput(guideSchema, { ...request.body, model: request.params.model }),
    );
    response.sendStatus(204);
  });

  return router;
}
