import { z } from 'zod';
import { ACCOUNT_TYPES, NOTIFICATION_KINDS, SIGN_IN_CODE_LENGTH } from './accounts.js';
import { COMMAND_FIELDS } from './commands.js';
import { DEVICE_KINDS } from './devices.js';
import {
  bridgeIdSchema,
  cityIdSchema,
  createLineSchema,
  emailSchema,
  idSchema,
  localeSchema,
  supportedLocaleSchema,
  timezoneSchema,
} from './fieldSchemas.js';
import {
  MAX_DEVICE_NAME_LENGTH,
  MAX_ROOM_NAME_LENGTH,
  MAX_SITE_NAME_LENGTH,
  MAX_TANK_VOLUME_LITRES,
} from './limits.js';
import { TEMPERATURE_UNITS } from './temperatureUnits.js';

const siteNameSchema = createLineSchema(MAX_SITE_NAME_LENGTH);
export const roomNameSchema = createLineSchema(MAX_ROOM_NAME_LENGTH);
const deviceNameSchema = createLineSchema(MAX_DEVICE_NAME_LENGTH);
const tankVolumeSchema = z.number().min(1).max(MAX_TANK_VOLUME_LITRES);

const signInCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `must be ${SIGN_IN_CODE_LENGTH} digits`);

export const emailStartSchema = z.object({ email: emailSchema, locale: localeSchema.optional() });

export const emailVerifySchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  accountType: z.enum(ACCOUNT_TYPES),
});

export const accountUpdateSchema = z
  .object({
    locale: supportedLocaleSchema,
    temperatureUnit: z.enum(TEMPERATURE_UNITS),
    notificationPreferences: z.partialRecord(z.enum(NOTIFICATION_KINDS), z.boolean()),
    cityId: cityIdSchema.nullable(),
    isPasskeyOfferPending: z.boolean(),
  })
  .partial();

export const siteUpdateSchema = z
  .object({
    name: siteNameSchema,
    timezone: timezoneSchema,
    cityId: cityIdSchema.nullable(),
    isSchedulePaused: z.boolean(),
  })
  .partial();

export const newSitePairingSchema = z.object({
  bridgeId: bridgeIdSchema,
  siteName: siteNameSchema,
  timezone: timezoneSchema,
});

export const existingSitePairingSchema = z.object({ bridgeId: bridgeIdSchema, siteId: idSchema });

export const roomCreationSchema = z.object({ name: roomNameSchema });

export const roomUpdateSchema = z
  .object({ name: roomNameSchema, order: z.int().min(0).max(1_000_000) })
  .partial();

export const deviceUpdateSchema = z
  .object({
    name: deviceNameSchema,
    roomId: idSchema.nullable(),
    kind: z.enum(DEVICE_KINDS),
    heatPumpId: idSchema.nullable(),
    tankVolumeLitres: tankVolumeSchema.nullable(),
  })
  .partial();

export const commandSchema = z.object({
  id: idSchema,
  deviceId: idSchema,
  field: z.enum(COMMAND_FIELDS),
  value: createLineSchema(30).overwrite((text) => text.replace(',', '.')),
});

export const subscriptionSchema = z.object({ siteId: idSchema });
