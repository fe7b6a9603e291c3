import { isSecretMatch, hashSecret } from '../auth/secrets.js';
import { authenticateSession } from '../auth/sessionService.js';
import { authenticateBridge } from '../bridges/registrationService.js';
import { ApiError } from './apiError.js';

/**
 * @param {import('node:http').IncomingMessage} request
 * @returns {string}
 * @throws {ApiError} 401 without an `Authorization: Bearer` header.
 */
export function readBearerToken(request) {
  const match = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '');
  if (!match) throw new ApiError(401, 'unauthorized', 'a bearer token is required');
  return match[1];
}

/**
 * @param {object} context
 * @returns {import('express').RequestHandler} Sets `request.accountId` and `request.sessionId`.
 */
export function requireSession(context) {
  return async (request, response, next) => {
    const session = await authenticateSession(context, readBearerToken(request));
    request.accountId = session.accountId;
    request.sessionId = session.id;
    next();
  };
}

/**
 * @param {object} context
 * @returns {import('express').RequestHandler} Sets `request.bridgeId`.
 */
export function requireBridge(context) {
  return async (request, response, next) => {
    request.bridgeId = await authenticateBridge(context, readBearerToken(request));
    next();
  };
}

/**
 * @param {object} context
 * @returns {import('express').RequestHandler} Answers 404 while no operator token is configured.
 */
export function requireOperator({ config }) {
  return (request, response, next) => {
    if (!config.operatorToken) throw new ApiError(404, 'notFound', 'the operator API is disabled');
    if (!isSecretMatch(readBearerToken(request), hashSecret(config.operatorToken))) {
      throw new ApiError(401, 'unauthorized', 'the operator token is incorrect');
    }
    next();
  };
}
