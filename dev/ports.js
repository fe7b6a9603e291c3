import getPort from 'get-port';

const PORT_SETTINGS = {
  server: { variable: 'DEV_SERVER_PORT', defaultPort: 4000 },
  preview: { variable: 'DEV_PREVIEW_PORT', defaultPort: 4001 },
  controlPage: { variable: 'DEV_CONTROL_PORT', defaultPort: 4002 },
  phoneMetro: { variable: 'DEV_METRO_PORT', defaultPort: 8081 },
  previewMetro: { variable: 'DEV_PREVIEW_METRO_PORT', defaultPort: 8082 },
};
const MAX_PORT = 65_535;

async function requireFreePort({ variable, defaultPort }, environment) {
  const port = Number(environment[variable] || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(
      `${variable} must be between 1 and ${MAX_PORT}, received ${environment[variable]}`,
    );
  }
  if ((await getPort({ port })) !== port) {
    throw new Error(`Port ${port} is in use: stop the program that holds it, or set ${variable}.`);
  }
  return port;
}

/**
 * @param {Record<string, string>} environment
 * @returns {Promise<{ server, preview, controlPage, phoneMetro, previewMetro }>} Port numbers.
 * @throws {Error} One line that names the first port that is invalid or in use, and the fix.
 */
export async function requireFreePorts(environment) {
  const ports = {};
  for (const [name, setting] of Object.entries(PORT_SETTINGS)) {
    ports[name] = await requireFreePort(setting, environment);
  }
  return ports;
}
