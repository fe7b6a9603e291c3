import { Router } from 'express';
import { parseInput } from '../http/validation.js';
import { cityQuerySchema, outdoorAirFeedSchema, weatherFeedSchema } from './weatherSchemas.js';
import { getOutdoorAir, getWeather, saveOutdoorAir, saveWeather } from './weatherService.js';

export function createWeatherRouter(context) {
  const router = Router();

  router.get('/weather', async (request, response) => {
    response.json(await getWeather(context, parseInput(cityQuerySchema, request.query)));
  });

  router.get('/outdoor-air', async (request, response) => {
    response.json(await getOutdoorAir(context, parseInput(cityQuerySchema, request.query)));
  });

  return router;
}

export function createOperatorWeatherRouter(context) {
  const router = Router();

  router.put('/weather', async (request, response) => {
    await saveWeather(context, parseInput(weatherFeedSchema, request.body));
    response.sendStatus(204);
  });

  router.put('/outdoor-air', async (request, response) => {
    await saveOutdoorAir(context, parseInput(outdoorAirFeedSchema, request.body));
    response.sendStatus(204);
  });

  return router;
}
