/** Calls back once requests pause for `quietMs`, or `maxDelayMs` after the first if they do not. */
export class Debouncer {
  #callback;
  #delays;
  #quietTimer = null;
  #deadlineTimer = null;

  constructor(callback, { quietMs, maxDelayMs }) {
    this.#callback = callback;
    this.#delays = { quietMs, maxDelayMs };
  }

  requestCall() {
    clearTimeout(this.#quietTimer);
    this.#quietTimer = setTimeout(() => this.#runCallback(), this.#delays.quietMs);
    this.#deadlineTimer ??= setTimeout(() => this.#runCallback(), this.#delays.maxDelayMs);
  }

  cancelCall() {
    clearTimeout(this.#quietTimer);
    clearTimeout(this.#deadlineTimer);
    this.#deadlineTimer = null;
  }

  #runCallback() {
    this.cancelCall();
    this.#callback();
  }
}
