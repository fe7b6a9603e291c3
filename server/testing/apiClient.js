import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';

/** An HTTP client that the server's rate limits count separately from every other one. */
export class ApiClient {
  #serverUrl;
  #headers;

  /**
   * @param {string} serverUrl
   * @param {{ token?: string, clientAddress?: string }} [options]
   */
  constructor(serverUrl, { token, clientAddress = `10.${randomBytes(3).join('.')}` } = {}) {
    this.#serverUrl = serverUrl;
    this.#headers = { 'Content-Type': 'application/json', 'X-Forwarded-For': clientAddress };
    if (token) this.#headers.Authorization = `Bearer ${token}`;
  }

  get = (path) => this.sendRequest('GET', path);
  post = (path, body) => this.sendRequest('POST', path, JSON.stringify(body));
  put = (path, body) => this.sendRequest('PUT', path, JSON.stringify(body));
  patch = (path, body) => this.sendRequest('PATCH', path, JSON.stringify(body));
  delete = (path) => this.sendRequest('DELETE', path);

  /** @returns {Promise<{ status: number, body: any }>} Also for a refusal. */
  async sendRequest(method, path, bodyText = '') {
    const headers = { ...this.#headers, 'Content-Length': Buffer.byteLength(bodyText) };
    // Not fetch, which is slow to load and which jest-expo replaces with a stub.
    const request = http.request(`${this.#serverUrl}${path}`, { method, headers }).end(bodyText);
    const [response] = await once(request, 'response');
    const responseText = await readText(response);
    return { status: response.statusCode, body: responseText ? JSON.parse(responseText) : null };
  }
}

/**
 * For set-up steps, whose failure should stop the test where it happens.
 *
 * @param {Promise<{ status: number, body: any }>} request
 * @returns {Promise<any>} The body of a successful reply.
 */
export async function requireSuccess(request) {
  const { status, body } = await request;
  if (status >= 400) throw new Error(`request failed with ${status}: ${JSON.stringify(body)}`);
  return body;
}
