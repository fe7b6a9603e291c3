import { isUnavailableError } from '../database/databaseErrors.js';
import { ApiError } from './apiError.js';

/**
 * @param {Error} error Thrown by a service, by Express or by pg.
 * @returns {ApiError} What the client may know of it.
 */
export function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.status === 413) {
    return new ApiError(413, 'payloadTooLarge', `the limit is ${error.limit} bytes per request`);
  }
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(400, 'validationFailed', error.message);
  }
  if (isUnavailableError(error)) {
    return new ApiError(503, 'serviceUnavailable', 'the database is unavailable');
  }
  return new ApiError(500, 'internalError', 'the server failed to handle the request');
}

/**
 * @param {object} context
 * @returns {import('express').ErrorRequestHandler}
 */
export function createErrorHandler({ logger }) {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message } = convertToApiError(error);
    if (status >= 500) logger.error({ err: error, path: request.path }, 'request failed');
    response.status(status).json({ error: { code, message } });
  };
}

/** Middleware for a request that no route has answered. */
export function rejectUnknownRoute(request) {
  const route = `${request.method} ${request.baseUrl}${request.path}`;
  throw new ApiError(404, 'notFound', `route ${route} was not found`);
}
