import { localIdSchema } from '@inglenook/domain/bridgeMessages';
import { z } from 'zod';
import { expandAbbreviations } from './abbreviations.js';
import { configSchema } from './configSchema.js';

/**
 * @typedef {object} Entity One control or sensor of a physical device.
 * @property {string} id The config topic without its prefix and `/config`. `unique_id` is not used,
 *   because it repeats across ESPHome nodes.
 * @property {string} component
 * @property {string} objectId The last level of `id`, in lower case.
 * @property {string} groupId Shared by the entities of one physical device.
 * @property {object} config Validated, with long key names and complete topics.
 */

export const APPLIANCE_COMPONENTS = ['climate', 'water_heater', 'fan'];
const CONTROL_COMPONENTS = ['select', 'number', 'switch'];
/** Never controlled. They show that their device is not a room sensor. */
const ACTUATOR_COMPONENTS = ['light', 'cover', 'lock', 'valve'];
const COMPONENTS = [
  'sensor',
  ...APPLIANCE_COMPONENTS,
  ...CONTROL_COMPONENTS,
  ...ACTUATOR_COMPONENTS,
];

const INHERITED_KEY_PATTERN =
  /^(~|device|state_topic|command_topic|availability.*|payload_(not_)?available)$/;

const payloadSchema = z.looseObject({
  components: z.record(z.string(), z.unknown()).optional(),
});

function describeIssue({ issues: [issue] }) {
  return `invalid config: ${[...issue.path, issue.message].join(': ')}`;
}

function expandTopic(topic, baseTopic) {
  if (topic.startsWith('~')) return baseTopic + topic.slice(1);
  return topic.endsWith('~') ? topic.slice(0, -1) + baseTopic : topic;
}

function expandTopics(config, baseTopic) {
  const entries = Object.entries(config).map(([key, value]) => {
    if (value && key.endsWith('topic')) return [key, expandTopic(value, baseTopic)];
    if (key === 'availability') return [key, value?.map((item) => expandTopics(item, baseTopic))];
    return [key, value];
  });
  return Object.fromEntries(entries);
}

function getGroupId(entityId, device) {
  const [identifier] = [device?.identifiers ?? []].flat().sort();
  const deviceId = identifier || device?.connections?.[0]?.join('/');
  return deviceId ? `group/${deviceId}` : entityId;
}

export function isActuator({ component }) {
  return ACTUATOR_COMPONENTS.includes(component);
}

function isValidLocalId(id) {
  return localIdSchema.safeParse(id).success;
}

function parseEntity(id, component, rawConfig) {
  if (!COMPONENTS.includes(component)) {
    return { id, reason: `unsupported component ${JSON.stringify(component)}` };
  }
  const { data, error } = configSchema.safeParse(rawConfig);
  if (error) return { id, reason: describeIssue(error) };

  const groupId = getGroupId(id, data.device);
  if (![id, groupId].every(isValidLocalId)) {
    return { id, reason: 'invalid config: the identifier is too long or not printable' };
  }
  const config = data['~'] ? expandTopics(data, data['~']) : data;
  return { id, component, objectId: id.split('/').at(-1).toLowerCase(), groupId, config };
}

/** A component that holds nothing but `platform` is a removal. */
function parseDeviceComponents(id, { components = {}, ...rootConfig }) {
  const inheritedConfig = Object.fromEntries(
    Object.entries(rootConfig).filter(([key]) => INHERITED_KEY_PATTERN.test(key)),
  );
  return Object.entries(components)
    .filter(([, config]) => Object.keys(config ?? {}).length > 1)
    .map(([key, config]) =>
      parseEntity(`${id}/${key}`, config.platform, { ...inheritedConfig, ...config }),
    );
}

function parsePayload(id, payload) {
  if (payload.trim() === '') return [];
  let json;
  try {
    json = JSON.parse(payload, expandAbbreviations);
  } catch {
    return [{ id, reason: 'invalid config: the payload is not JSON' }];
  }
  const { data, error } = payloadSchema.safeParse(json);
  if (error) return [{ id, reason: describeIssue(error) }];

  const [component] = id.split('/');
  return component === 'device'
    ? parseDeviceComponents(id, data)
    : [parseEntity(id, component, data)];
}

/** @returns {string[]} The two filters that match the config topics of `component`, or of all. */
export function listConfigTopicFilters(discoveryPrefix, component = '+') {
  const baseTopic = `${discoveryPrefix}/${component}`;
  return [`${baseTopic}/+/config`, `${baseTopic}/+/+/config`];
}

/** @returns {string[][]} The filters of the configs that the driver reads, in batches. */
export function listConfigFilterBatches(discoveryPrefix) {
  const batches = [
    ['sensor'],
    CONTROL_COMPONENTS,
    ['device', ...APPLIANCE_COMPONENTS, ...ACTUATOR_COMPONENTS],
  ];
  return batches.map((components) =>
    components.flatMap((component) => listConfigTopicFilters(discoveryPrefix, component)),
  );
}

/** @returns {string|null} `<component>/[<node_id>/]<object_id>`, or null for any other topic. */
export function parseConfigId(topic, discoveryPrefix) {
  if (!topic.startsWith(`${discoveryPrefix}/`)) return null;
  const match = /^\/([^/]+(?:\/[^/]+){1,2})\/config$/.exec(topic.slice(discoveryPrefix.length));
  return match?.[1] ?? null;
}

/**
 * @param {string} configId From `parseConfigId`.
 * @param {string} payload Empty for a removal.
 * @returns {{ entities: Entity[], skippedEntities: { id: string, reason: string }[] }}
 */
export function parseEntities(configId, payload) {
  const results = parsePayload(configId, payload);
  return {
    entities: results.filter((result) => !result.reason),
    skippedEntities: results.filter((result) => result.reason),
  };
}

/** @returns {string} The entity's object ID and name as lower-case words, for keyword matching. */
export function getEntityWords({ objectId, config }) {
  return `${objectId} ${config.name ?? ''}`.toLowerCase().replaceAll(/[_-]/g, ' ');
}

/** @returns {Entity|undefined} The first `component` with a command topic and a matching ID. */
export function findControl(entities, component, objectIdPattern) {
  return entities.find(
    (entity) =>
      entity.component === component &&
      entity.config.command_topic &&
      objectIdPattern.test(entity.objectId),
  );
}
