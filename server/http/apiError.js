/** A refusal that the client receives as `{ error: { code, message } }`. */
export class ApiError extends Error {
  /**
   * @param {number} status HTTP status.
   * @param {string} code Stable identifier that the app translates.
   * @param {string} message Technical description, naming the parameter and its value.
   */
  constructor(status, code, message) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}

/**
 * Queries filter by account, so another account's record is as absent as an unknown one.
 *
 * @template Record
 * @param {Record | null} record
 * @param {string} description For example `room 5f0c…`.
 * @returns {Record}
 * @throws {ApiError} 404 when `record` is absent.
 */
export function requireFound(record, description) {
  if (!record) throw new ApiError(404, 'notFound', `${description} was not found`);
  return record;
}

/**
 * @param {number} count Number of records that exist before adding one.
 * @param {number} maxCount
 * @param {string} unit For example `rooms per site`.
 * @throws {ApiError} 409 when one more would exceed `maxCount`.
 */
export function requireBelowLimit(count, maxCount, unit) {
  if (count >= maxCount) {
    throw new ApiError(409, 'limitExceeded', `the limit is ${maxCount} ${unit}`);
  }
}
