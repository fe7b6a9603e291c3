import { once } from 'node:events';
import { createServer } from 'node:net';
import { Aedes } from 'aedes';

/**
 * Starts an in-memory MQTT broker on a free loopback port.
 *
 * @param {import('aedes').AedesOptions} [options]
 * @returns {Promise<{ url: string, aedes: Aedes, stopBroker: () => Promise<void> }>}
 */
export async function startBroker(options) {
  const aedes = await Aedes.createBroker(options);
  const server = createServer({ noDelay: true }, aedes.handle).listen(0, '127.0.0.1');
  await once(server, 'listening');

  async function stopBroker() {
    server.close();
    await new Promise((resolve) => aedes.close(resolve));
  }

  return { url: `mqtt://127.0.0.1:${server.address().port}`, aedes, stopBroker };
}
