import { create as createAxios } from 'axios';
import { useSessionStore } from '../stores/sessionStore';
import { convertToApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** Every request resolves with the response body, or rejects with an `ApiError`. */
export const apiClient = createAxios({ timeout: REQUEST_TIMEOUT_MS });

function getAuthorizationHeader() {
  const { token } = useSessionStore.getState();
  return token && `Bearer ${token}`;
}

// A late 401 for a previous session's token must not end the current session.
function isCurrentSessionRefused(axiosError) {
  const authorization = getAuthorizationHeader();
  return (
    axiosError.response?.status === 401 &&
    authorization !== null &&
    axiosError.config.headers.Authorization === authorization
  );
}

/**
 * @param {object} options
 * @param {string} options.serverUrl
 * @param {string | Function} options.httpAdapter
 * @param {() => void} options.onUnauthorized Called when the server refuses the session token.
 */
export function configureApiClient({ serverUrl, httpAdapter, onUnauthorized }) {
  apiClient.defaults.baseURL = serverUrl;
  apiClient.defaults.adapter = httpAdapter;

  apiClient.interceptors.request.clear();
  apiClient.interceptors.request.use((config) => {
    config.headers.Authorization ??= getAuthorizationHeader();
    return config;
  });

  apiClient.interceptors.response.clear();
  apiClient.interceptors.response.use(
    (response) => response.data,
    (axiosError) => {
      if (isCurrentSessionRefused(axiosError)) onUnauthorized();
      throw convertToApiError(axiosError);
    },
  );
}
