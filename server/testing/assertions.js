import assert from 'node:assert/strict';

/**
 * @param {{ status: number, body: any }} reply
 * @param {number} expectedStatus
 * @param {string} expectedCode
 */
export function assertRefusal({ status, body }, expectedStatus, expectedCode) {
  assert.deepEqual(
    { status, code: body?.error?.code },
    { status: expectedStatus, code: expectedCode },
  );
}
