import { cityIdSchema, createLineSchema, instantSchema } from '@inglenook/domain/fieldSchemas';
import { MAX_CITY_NAME_LENGTH, WEATHER_CONDITIONS } from '@inglenook/domain/weather';
import { z } from 'zod';

function createCityRecordSchema(fields) {
  return z
    .object({
      city: createLineSchema(MAX_CITY_NAME_LENGTH).nullish(),
      cityId: cityIdSchema.nullish(),
      ...fields,
    })
    .refine(({ city, cityId }) => city || cityId, 'city or cityId is required');
}

/** In µg/m³. */
const concentrationSchema = z.number().min(0).max(10_000);

export const cityQuerySchema = createCityRecordSchema({
  cityId: z.coerce.number().pipe(cityIdSchema).optional(),
});

export const weatherFeedSchema = z.array(
  createCityRecordSchema({
    tempC: z.number().min(-90).max(60),
    condition: z.enum(WEATHER_CONDITIONS),
    fetchedAt: instantSchema,
  }),
);

export const outdoorAirFeedSchema = z.array(
  createCityRecordSchema({
    pm25: concentrationSchema,
    no2: concentrationSchema,
    measuredAt: instantSchema,
  }),
);
