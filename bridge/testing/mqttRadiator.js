import mqtt from 'mqtt';

const DISCOVERY_CONFIG = {
  name: 'Radiator',
  device: { identifiers: 'radiator', name: 'Radiator' },
  current_temperature_topic: 'radiator/temperature',
  preset_modes: ['comfort', 'eco', 'frost_protection'],
  preset_mode_state_topic: 'radiator/preset',
  preset_mode_command_topic: 'radiator/preset/set',
};

/**
 * Announces a radiator in the comfort preset, which confirms every preset command.
 *
 * @param {import('node:test').TestContext} context The radiator disconnects when this test ends.
 * @param {string} brokerUrl
 * @returns {Promise<{ receivedPresets: string[] }>}
 */
export async function startMqttRadiator(context, brokerUrl) {
  const client = await mqtt.connectAsync(brokerUrl, { reconnectPeriod: 0 });
  context.after(() => client.endAsync(true));
  const publishRetained = (topic, payload) => client.publishAsync(topic, payload, { retain: true });

  const receivedPresets = [];
  client.on('message', (_topic, payload) => {
    receivedPresets.push(payload.toString());
    publishRetained(DISCOVERY_CONFIG.preset_mode_state_topic, payload);
  });
  await client.subscribeAsync(DISCOVERY_CONFIG.preset_mode_command_topic);
  await publishRetained(DISCOVERY_CONFIG.current_temperature_topic, '19');
  await publishRetained(DISCOVERY_CONFIG.preset_mode_state_topic, 'comfort');
  await publishRetained('homeassistant/climate/radiator/config', JSON.stringify(DISCOVERY_CONFIG));
  return { receivedPresets };
}
