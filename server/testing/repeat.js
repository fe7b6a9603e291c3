/**
 * @template Result
 * @param {number} count
 * @param {(index: number) => Promise<Result>} runOnce
 * @returns {Promise<Result[]>}
 */
export function repeatConcurrently(count, runOnce) {
  return Promise.all(Array.from({ length: count }, (_, index) => runOnce(index)));
}
