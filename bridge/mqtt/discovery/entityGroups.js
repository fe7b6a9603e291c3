import { isDeepStrictEqual } from 'node:util';

/** Bounds the memory that a publisher can take by announcing entities without end. */
const MAX_CONFIG_COUNT = 30_000;

/** The announced entities, grouped by physical device. */
export class EntityGroups {
  #entitiesByConfigId = new Map();
  #entitiesByGroupId = new Map();

  /**
   * @param {string} configId
   * @param {import('./entities.js').Entity[]} entities All that the config announces now.
   * @returns {string[]} The IDs of the groups that changed.
   */
  replaceEntities(configId, entities) {
    const previousEntities = this.#entitiesByConfigId.get(configId) ?? [];
    if (isDeepStrictEqual(entities, previousEntities)) return [];
    this.#entitiesByConfigId.delete(configId);
    if (this.#entitiesByConfigId.size >= MAX_CONFIG_COUNT) return [];

    if (entities.length > 0) this.#entitiesByConfigId.set(configId, entities);
    for (const entity of previousEntities) this.#removeEntity(entity);
    for (const entity of entities) this.#addEntity(entity);
    return [...previousEntities, ...entities].map(({ groupId }) => groupId);
  }

  listGroupIds() {
    return [...this.#entitiesByGroupId.keys()];
  }

  /**
   * Sorted by ID, so that no result depends on the order in which configs arrived. A publisher may
   * describe the device in only one config, so each entity gets the merged description.
   */
  listEntities(groupId) {
    const entities = [...(this.#entitiesByGroupId.get(groupId) ?? [])];
    entities.sort((a, b) => (a.id < b.id ? -1 : 1));
    const device = Object.assign({}, ...entities.map(({ config }) => config.device));
    return entities.map((entity) => ({ ...entity, config: { ...entity.config, device } }));
  }

  #addEntity(entity) {
    const group = this.#entitiesByGroupId.get(entity.groupId) ?? new Set();
    this.#entitiesByGroupId.set(entity.groupId, group.add(entity));
  }

  #removeEntity(entity) {
    const group = this.#entitiesByGroupId.get(entity.groupId);
    group.delete(entity);
    if (group.size === 0) this.#entitiesByGroupId.delete(entity.groupId);
  }
}
