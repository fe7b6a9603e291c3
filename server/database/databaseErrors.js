const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
const DEADLOCK_DETECTED = '40P01';

// SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown), the timeout of an idle
// transaction, and socket errors.
const UNAVAILABLE_CODE_PATTERN =
  /^(08|53|57|25P03|ECONN|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN)/;
// pg gives its own connection errors no code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded|Query read timeout)|is not queryable$/;

/**
 * @param {Error} error
 * @returns {boolean} Whether a concurrent transaction can have caused `error`.
 */
export function isConflictError(error) {
  return [FOREIGN_KEY_VIOLATION, UNIQUE_VIOLATION, DEADLOCK_DETECTED].includes(error.code);
}

/**
 * @param {Error} error
 * @returns {boolean} Whether PostgreSQL could not be reached, as opposed to refusing a statement.
 */
export function isUnavailableError(error) {
  return (
    UNAVAILABLE_CODE_PATTERN.test(error.code) || UNAVAILABLE_MESSAGE_PATTERN.test(error.message)
  );
}
