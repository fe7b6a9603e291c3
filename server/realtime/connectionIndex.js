/** Finds connections by a key that several can share, such as a site ID. */
export class ConnectionIndex {
  #connectionsByKey = new Map();

  addConnection(key, connection) {
    this.#connectionsByKey.set(key, [...this.getConnections(key), connection]);
  }

  removeConnection(key, connection) {
    const otherConnections = this.getConnections(key).filter((other) => other !== connection);
    if (otherConnections.length > 0) this.#connectionsByKey.set(key, otherConnections);
    else this.#connectionsByKey.delete(key);
  }

  getConnections(key) {
    return this.#connectionsByKey.get(key) ?? [];
  }

  listAllConnections() {
    return [...this.#connectionsByKey.values()].flat();
  }
}
