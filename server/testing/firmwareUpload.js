/**
 * @param {import('./testServer.js').TestServer} server
 * @param {{ version: string, archive: Buffer, signature: string, token?: string }} release
 * @returns {Promise<Response>}
 */
export function uploadRelease(server, release) {
  const { version, archive, signature, token = server.config.operatorToken } = release;
  return fetch(`${server.url}/operator/firmware/${version}`, {
    method: 'PUT',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/gzip',
      'X-Signature': signature,
    },
    body: archive,
  });
}
