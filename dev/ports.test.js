import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { requireFreePorts } from './ports.js';

test('names a port that is in use and the variable that changes it', async (t) => {
  const server = createServer().listen(0, '127.0.0.1');
  t.after(() => server.close());
  await once(server, 'listening');
  const { port } = server.address();

  await assert.rejects(requireFreePorts({ DEV_SERVER_PORT: String(port) }), {
    message: `Port ${port} is in use: stop the program that holds it, or set DEV_SERVER_PORT.`,
  });
});

test('rejects a port that is not a number', async () => {
  await assert.rejects(requireFreePorts({ DEV_SERVER_PORT: 'http' }), {
    message: 'DEV_SERVER_PORT must be between 1 and 65535, received http',
  });
});
