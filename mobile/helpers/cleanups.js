/**
 * @param {Array<() => void>} cleanups Unsubscribe or stop functions.
 * @returns {() => void} Calls each of `cleanups`, in order.
 */
export function combineCleanups(cleanups) {
  return () => cleanups.forEach((runCleanup) => runCleanup());
}
