import { z } from 'zod';

const MAX_TOPIC_LENGTH = 500;
const MAX_TOPIC_LEVEL_COUNT = 50;
/** Names go into the one `devices` message, whose size limit all devices share. */
const MAX_TEXT_LENGTH = 500;
/** A longer one could overflow the template engine's stack, which all devices share. */
const MAX_TEMPLATE_LENGTH = 2500;

/** Each name has a `<name>_topic` and a `<name>_template` key. */
const TOPIC_AND_TEMPLATE_NAMES = [
  'availability',
  'command',
  'current_temperature',
  'fan_mode_command',
  'fan_mode_state',
  'mode_command',
  'mode_state',
  'percentage_command',
  'power_command',
  'preset_mode_command',
  'temperature_command',
  'temperature_high_command',
  'temperature_high_state',
  'temperature_low_command',
  'temperature_low_state',
  'temperature_state',
];
const TOPIC_NAMES = [...TOPIC_AND_TEMPLATE_NAMES, 'percentage_state', 'preset_mode_state', 'state'];
const TEMPLATE_NAMES = [
  ...TOPIC_AND_TEMPLATE_NAMES,
  'percentage_value',
  'preset_mode_value',
  'state_value',
  'value',
];
const TEXT_KEYS = [
  'availability_mode',
  'default_entity_id',
  'device_class',
  'entity_category',
  'name',
  'payload_available',
  'payload_not_available',
  'payload_off',
  'payload_on',
  'state_class',
  'state_off',
  'state_on',
  'temperature_unit',
  'unit_of_measurement',
];
const NUMBER_KEYS = [
  'expire_after',
  'max',
  'max_temp',
  'min',
  'min_temp',
  'speed_range_max',
  'speed_range_min',
  'step',
  'temp_step',
];
const LIST_KEYS = ['fan_modes', 'modes', 'options', 'preset_modes'];

function formatPythonString(value) {
  if (typeof value !== 'boolean') return String(value);
  return value ? 'True' : 'False';
}

function createOptionalFields(keys, schema, keySuffix = '') {
  return Object.fromEntries(keys.map((key) => [key + keySuffix, schema.nullish()]));
}

// A broker disconnects a client that uses an invalid topic, which would affect every device.
const topicSchema = z
  .string()
  .max(MAX_TOPIC_LENGTH)
  .regex(/^[^#+\p{Cc}\p{Cs}\p{NChar}]*$/u, 'must have no wildcard or control character')
  .refine((topic) => topic.split('/').length < MAX_TOPIC_LEVEL_COUNT, 'has too many levels');
const templateSchema = z.string().max(MAX_TEMPLATE_LENGTH);
const textSchema = z
  .union([z.string().max(MAX_TEXT_LENGTH), z.number(), z.boolean()])
  .transform(formatPythonString);

/** The keys of an entity's config that the driver reads. Every other key is dropped. */
export const configSchema = z.object({
  '~': topicSchema.nullish(),
  ...createOptionalFields(TOPIC_NAMES, topicSchema, '_topic'),
  ...createOptionalFields(TEMPLATE_NAMES, templateSchema, '_template'),
  ...createOptionalFields(TEXT_KEYS, textSchema),
  ...createOptionalFields(NUMBER_KEYS, z.coerce.number()),
  ...createOptionalFields(LIST_KEYS, z.array(textSchema)),
  availability: z
    .preprocess(
      (sources) => [sources].flat(),
      z.array(
        z.object({
          topic: topicSchema,
          value_template: templateSchema.nullish(),
          ...createOptionalFields(['payload_available', 'payload_not_available'], textSchema),
        }),
      ),
    )
    .nullish(),
  device: z
    .object({
      identifiers: z.union([textSchema, z.array(textSchema)]).nullish(),
      connections: z.array(z.array(textSchema)).nullish(),
      ...createOptionalFields(['model', 'model_id', 'name', 'suggested_area'], textSchema),
    })
    .nullish(),
});
