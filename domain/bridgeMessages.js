import { z } from 'zod';
import { COMMAND_FIELDS } from './commands.js';
import { READING_FIELDS } from './deviceStates.js';
import { DEVICE_KINDS, MAX_FAN_SPEED, MODES, TEMPERATURE_MEDIA } from './devices.js';
import { idSchema, instantSchema, normalizeLine, timezoneSchema } from './fieldSchemas.js';
import {
  MAX_DEVICE_COUNT,
  MAX_DEVICE_NAME_LENGTH,
  MAX_LOCAL_ID_LENGTH,
  MAX_MODEL_LENGTH,
  MAX_ROOM_NAME_LENGTH,
  MAX_SAMPLE_COUNT,
} from './limits.js';

const CAPABILITIES = [...READING_FIELDS, 'energy', 'hotWaterEstimate'];
const MAX_REASON_LENGTH = 200;
const MAX_SAMPLE_KWH = 100_000;

/** Text from a device, which nobody can be asked to shorten: it is truncated, not refused. */
function createTruncatedTextSchema(maxLength) {
  return z.string().overwrite((text) => normalizeLine(text.slice(0, maxLength)));
}

/** Keeps the known values only, so that a newer bridge can announce values that are new. */
function createSubsetSchema(knownValues) {
  return z
    .array(z.unknown())
    .transform((values) => knownValues.filter((value) => values.includes(value)));
}

/** Checks the length first, since zod would otherwise build an issue for every invalid item. */
function createBoundedListSchema(itemSchema, maxCount) {
  return z.array(z.unknown()).max(maxCount).pipe(z.array(itemSchema));
}

function createDefaultSchema(schema, defaultValue) {
  return schema.nullish().transform((value) => value ?? defaultValue);
}

export const localIdSchema = z
  .string()
  .max(MAX_LOCAL_ID_LENGTH)
  .regex(/^[^\p{Cc}\p{Cs}]+$/u, 'must be printable text');

export const versionSchema = z
  .string()
  .max(64)
  .regex(/^(0|[1-9]\d{0,8})(\.(0|[1-9]\d{0,8})){2}([-+][0-9A-Za-z.+-]+)?$/, 'must be semver');

const reasonSchema = createDefaultSchema(createTruncatedTextSchema(MAX_REASON_LENGTH), null);

const setpointRangeSchema = z.object({
  minC: z.number(),
  maxC: z.number(),
  stepC: z.number().positive(),
});

const announcedDeviceSchema = z
  .object({
    localId: localIdSchema,
    name: createTruncatedTextSchema(MAX_DEVICE_NAME_LENGTH),
    model: createTruncatedTextSchema(MAX_MODEL_LENGTH),
    kind: z.enum(DEVICE_KINDS),
    online: z.boolean(),
    capabilities: createSubsetSchema(CAPABILITIES),
    modes: createDefaultSchema(createSubsetSchema(MODES), []),
    setpointRange: createDefaultSchema(setpointRangeSchema, null),
    minFanSpeed: createDefaultSchema(z.int().min(0).max(1), 0),
    maxFanSpeed: createDefaultSchema(z.int().min(1).max(MAX_FAN_SPEED), null),
    suggestedRoomName: createDefaultSchema(createTruncatedTextSchema(MAX_ROOM_NAME_LENGTH), null),
    temperatureMedium: z.enum(TEMPERATURE_MEDIA).nullish(),
    isPilotWire: createDefaultSchema(z.boolean(), false),
  })
  .transform((device) => ({
    ...device,
    temperatureMedium:
      device.temperatureMedium ?? (device.kind === 'waterHeater' ? 'water' : 'air'),
  }));

// The readings pass through unchecked: sanitizeReadings nulls a bad one and keeps the others.
const reportedStateSchema = z.object({
  localId: localIdSchema,
  ts: instantSchema,
  ...Object.fromEntries(READING_FIELDS.map((field) => [field, z.unknown().optional()])),
});

const consumptionSampleSchema = z.object({
  localId: localIdSchema,
  hourStart: instantSchema,
  kWh: z.number().min(0).max(MAX_SAMPLE_KWH),
});

const settingSchema = z.object({
  localId: localIdSchema,
  field: z.enum(COMMAND_FIELDS),
  value: createTruncatedTextSchema(30),
});

const plannedSettingSchema = settingSchema.extend({ applyAt: instantSchema });

/** The envelope of every WebSocket message, the phone's too. */
export const messageSchema = z.object({ type: z.string(), payload: z.unknown().optional() });

/** Payload schemas by message type, for messages from the bridge. Times parse to Dates. */
export const BRIDGE_TO_SERVER_SCHEMAS = new Map(
  Object.entries({
    hello: z.object({
      firmwareVersion: versionSchema,
      uptimeSeconds: z.number().min(0).max(1e9),
      appliedSettings: createBoundedListSchema(
        plannedSettingSchema.extend({ isConfirmed: z.boolean() }),
        MAX_DEVICE_COUNT * COMMAND_FIELDS.length,
      ).default([]),
    }),
    devices: z.object({
      devices: createBoundedListSchema(announcedDeviceSchema, MAX_DEVICE_COUNT),
    }),
    deviceState: reportedStateSchema,
    commandResult: z.discriminatedUnion('status', [
      z.object({ id: idSchema, status: z.literal('acked'), state: reportedStateSchema }),
      z.object({ id: idSchema, status: z.literal('failed'), reason: reasonSchema }),
    ]),
    consumption: z.object({
      batchId: z.union([z.string().max(100), z.number()]),
      samples: createBoundedListSchema(consumptionSampleSchema, MAX_SAMPLE_COUNT),
    }),
    updateStatus: z.object({
      updateState: z.enum(['updating', 'done', 'failed']),
      updateProgressPct: createDefaultSchema(z.number().min(0).max(100).overwrite(Math.round), 0),
      reason: reasonSchema,
    }),
  }),
);

/** Payload schemas by message type, for messages from the server. Times parse to Dates. */
export const SERVER_TO_BRIDGE_SCHEMAS = new Map(
  Object.entries({
    syncRequest: z.object({ timezone: timezoneSchema, serverTime: instantSchema }),
    command: settingSchema.extend({ id: z.string() }),
    consumptionAck: z.object({ batchId: z.string() }),
    plannedSettings: z.object({
      settings: z.array(
        plannedSettingSchema.extend({ skipModes: createSubsetSchema(MODES).default([]) }),
      ),
    }),
    startUpdate: z.object({ version: versionSchema, url: z.string() }),
    unpair: z.unknown(),
  }),
);
