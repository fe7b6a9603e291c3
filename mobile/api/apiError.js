const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

class ApiError extends Error {
  /** @param {{ code: string, message: string }} details `code` is a key of the `errors` namespace. */
  constructor({ code, message }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

/**
 * @param {import('axios').AxiosError} axiosError
 * @returns {ApiError} Has the server's error code, or else `timeout` or `serverUnreachable`. A
 *   response without the API's error body comes from a proxy, so it counts as unreachable.
 */
export function convertToApiError(axiosError) {
  const serverError = axiosError.response?.data?.error;
  if (serverError?.code) return new ApiError(serverError);

  const code = TIMEOUT_CODES.includes(axiosError.code) ? 'timeout' : 'serverUnreachable';
  return new ApiError({ code, message: axiosError.message });
}
