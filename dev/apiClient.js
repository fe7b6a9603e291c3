import pWaitFor from 'p-wait-for';

const MAIL_TIMEOUT_MS = 10_000;

/**
 * @param {string} serverUrl
 * @param {string} [token] A session token or the operator token.
 * @returns {(method: string, path: string, body?: unknown) => Promise<any>} Sends a JSON request
 *   and resolves with the reply's body; rejects unless the status is 2xx.
 */
export function createRequestSender(serverUrl, token) {
  return async function sendRequest(method, path, body) {
    const response = await fetch(`${serverUrl}${path}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    return response.status === 204 ? null : response.json();
  };
}

/**
 * Signs in as a user does, reading the emailed code from the mail sink.
 *
 * @param {{ serverUrl: string, mailSink: object }} backend
 * @param {{ email: string, accountType?: string }} login `email` in lower case.
 * @returns {Promise<{ token: string, account: object }>}
 */
export async function signInByEmail({ serverUrl, mailSink }, { email, accountType = 'home' }) {
  const sendRequest = createRequestSender(serverUrl);
  const earlierMessages = new Set(mailSink.listMessages());
  const findCodeMessage = () =>
    mailSink
      .listMessages()
      .find((message) => message.to === email && message.code && !earlierMessages.has(message));

  await sendRequest('POST', '/auth/email/start', { email });
  await pWaitFor(() => Boolean(findCodeMessage()), { timeout: MAIL_TIMEOUT_MS });
  return sendRequest('POST', '/auth/email/verify', {
    email,
    code: findCodeMessage().code,
    accountType,
  });
}
