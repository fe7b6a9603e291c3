import { idSchema } from '@inglenook/domain/fieldSchemas';
import { ApiError, requireFound } from './apiError.js';

const MAX_REPORTED_ISSUE_COUNT = 5;

function describeIssue({ path, message }) {
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}

/**
 * @param {import('zod').ZodType} schema
 * @param {unknown} input A request's body or query, or a message's payload.
 * @returns {any} The parsed input.
 * @throws {ApiError} 400, naming the invalid fields.
 */
export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (error) {
    const problems = error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map(describeIssue);
    throw new ApiError(400, 'validationFailed', problems.join('; '));
  }
  return data;
}

/**
 * @param {string} text An ID from a request's path.
 * @returns {string} The UUID in lower case.
 * @throws {ApiError} 404 when `text` is no UUID, since no record can have that ID.
 */
export function parseRecordId(text) {
  return requireFound(idSchema.safeParse(text).data, `record ${text}`);
}

/**
 * `JSON.parse` reviver that refuses the strings that PostgreSQL cannot store.
 *
 * @param {string} key
 * @param {unknown} value
 * @returns {unknown} `value`
 */
export function rejectUnstorableText(key, value) {
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw new SyntaxError(`${key} must not contain a NUL character or a lone surrogate`);
  }
  return value;
}

/** Middleware that keeps NUL characters out of path and query parameters. */
export function rejectUnstorableUrl(request, response, next) {
  if (request.url.includes('%00')) {
    throw new ApiError(400, 'validationFailed', 'the URL must not contain a NUL character');
  }
  next();
}
