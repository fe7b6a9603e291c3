/** Tracks which channels of one device have gone longer than their `expiryMs` without a report. */
export class ExpiryTimers {
  #handleExpiry;
  #timers = new Map();
  #expiredChannelNames = new Set();

  /** @param {(channelName: string) => void} handleExpiry */
  constructor(handleExpiry) {
    this.#handleExpiry = handleExpiry;
  }

  /** @param {number} [expiryMs] Without a positive one, the channel never expires. */
  restartTimer(channelName, expiryMs) {
    clearTimeout(this.#timers.get(channelName));
    this.#expiredChannelNames.delete(channelName);
    if (expiryMs > 0) {
      const timer = setTimeout(() => this.#expireChannel(channelName), expiryMs);
      this.#timers.set(channelName, timer);
    }
  }

  areAllExpired(channelNames) {
    const expiredNames = this.#expiredChannelNames;
    return expiredNames.size > 0 && channelNames.every((name) => expiredNames.has(name));
  }

  stopTimers() {
    for (const timer of this.#timers.values()) clearTimeout(timer);
  }

  #expireChannel(channelName) {
    this.#expiredChannelNames.add(channelName);
    this.#handleExpiry(channelName);
  }
}
