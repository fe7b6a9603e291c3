import { EventEmitter } from 'node:events';
import { buildAppliances } from './appliances/appliances.js';
import { parseEntities } from './discovery/entities.js';
import { EntityGroups } from './discovery/entityGroups.js';
import { LiveDevice } from './liveDevice.js';

/**
 * Keeps a LiveDevice for each appliance that discovery announces. Emits `add` with a new device,
 * `replace` with a device and its previous appliance, and `change` after any change.
 */
export class DeviceRegistry extends EventEmitter {
  #options;
  #groups = new EntityGroups();
  #devices = new Map();
  #changedGroupIds = new Set();
  #rebuildHandle = null;

  constructor({ router, memoryStore, logger }) {
    super();
    this.#options = { router, memoryStore, logger };
  }

  /** @returns {LiveDevice|undefined} */
  getDevice(localId) {
    return this.#devices.get(localId);
  }

  /** @returns {LiveDevice[]} Removed devices too, until they are deleted. */
  listDevices() {
    return [...this.#devices.values()];
  }

  deleteDevice(device) {
    device.stopTimers();
    this.#devices.delete(device.appliance.localId);
  }

  /** A device's configs arrive in a burst, so it is rebuilt once, after the current read. */
  receiveConfig(configId, payload) {
    const { entities, skippedEntities } = parseEntities(configId, payload);
    for (const entity of skippedEntities) this.#options.logger.debug(entity, 'Skipped an entity');
    for (const groupId of this.#groups.replaceEntities(configId, entities)) {
      this.#changedGroupIds.add(groupId);
      this.#rebuildHandle ??= setImmediate(() => this.#rebuildGroups());
    }
  }

  stopRegistry() {
    clearImmediate(this.#rebuildHandle);
    for (const device of this.#devices.values()) device.stopTimers();
  }

  #rebuildGroups() {
    const groupIds = this.#changedGroupIds;
    this.#changedGroupIds = new Set();
    this.#rebuildHandle = null;

    const appliances = [...groupIds].flatMap((id) =>
      buildAppliances(this.#groups.listEntities(id)),
    );
    const localIds = new Set(appliances.map(({ localId }) => localId));
    for (const appliance of appliances) {
      if (this.#devices.has(appliance.localId)) this.#replaceDevice(appliance);
      else this.#addDevice(appliance);
    }
    for (const [localId, device] of this.#devices) {
      const isWithdrawn = groupIds.has(device.appliance.entity.groupId) && !localIds.has(localId);
      if (isWithdrawn) this.#removeDevice(device);
    }
    this.emit('change');
  }

  #addDevice(appliance) {
    const device = new LiveDevice(appliance, this.#options);
    this.#devices.set(appliance.localId, device);
    this.emit('add', device);
    this.#options.router.updateRoutes(device, []);
  }

  #replaceDevice(appliance) {
    const device = this.#devices.get(appliance.localId);
    const previousAppliance = device.appliance;
    const previousTopics = device.listTopics();
    device.replaceAppliance(appliance);
    this.#options.router.updateRoutes(device, previousTopics);
    this.emit('replace', device, previousAppliance);
  }

  #removeDevice(device) {
    const previousTopics = device.listTopics();
    device.markRemoved();
    this.#options.router.updateRoutes(device, previousTopics);
  }
}
