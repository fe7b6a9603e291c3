import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashSecret } from '../auth/secrets.js';
import { ApiError } from '../http/apiError.js';

const WINDOW_SECONDS = 3600;

export const CODES_PER_ADDRESS = { maxCount: 10, unit: 'sign-in codes per address' };
export const CODES_PER_CLIENT = { maxCount: 60, unit: 'sign-in codes per client' };
export const FAILED_PAIRINGS_PER_ACCOUNT = { maxCount: 20, unit: 'failed pairings per account' };
export const FAILED_PAIRINGS_PER_CLIENT = { maxCount: 20, unit: 'failed pairings per client' };
export const PASSKEY_REGISTRATIONS_PER_ACCOUNT = {
  maxCount: 60,
  unit: 'passkey registrations per account',
};
export const PASSKEY_SIGN_INS_PER_CLIENT = { maxCount: 60, unit: 'passkey sign-ins per client' };
export const REGISTRATIONS_PER_CLIENT = { maxCount: 60, unit: 'bridge registrations per client' };

function createLimiter(pool, { maxCount, unit }) {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: unit,
    points: maxCount,
    duration: WINDOW_SECONDS,
  });
}

function createRefusal({ maxCount, unit }) {
  return new ApiError(429, 'rateLimited', `the hourly limit is ${maxCount} ${unit}`);
}

/**
 * @param {import('pg').Pool} pool
 * @param {{ maxCount: number, unit: string }} limit
 * @param {string} key An email address, client address or account ID; stored hashed.
 * @throws {ApiError} 429 when this attempt exceeds the limit.
 */
export async function countAttempt(pool, limit, key) {
  try {
    await createLimiter(pool, limit).consume(hashSecret(key));
  } catch (rejection) {
    throw rejection instanceof RateLimiterRes ? createRefusal(limit) : rejection;
  }
}

/** Undoes a `countAttempt` with the same parameters. */
export async function refundAttempt(pool, limit, key) {
  await createLimiter(pool, limit).reward(hashSecret(key));
}

/**
 * Takes the parameters of `countAttempt`, and counts nothing.
 *
 * @throws {ApiError} 429 when the limit has been reached.
 */
export async function requireRemainingAttempt(pool, limit, key) {
  const counter = await createLimiter(pool, limit).get(hashSecret(key));
  if (counter?.remainingPoints === 0) throw createRefusal(limit);
}
