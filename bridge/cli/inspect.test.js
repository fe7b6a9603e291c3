import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, test } from 'node:test';
import { createCounterConfig, createFanConfig } from '../testing/discoveryConfigs.js';
import { runScript } from '../testing/runScript.js';
import { createTemporaryDirectory } from '../testing/temporaryDirectory.js';
import { startRecordingBroker } from '../testing/testDriver.js';

const FAN_MESSAGE = {
  topic: 'homeassistant/fan/attic/config',
  payload: createFanConfig({ name: 'Attic fan' }),
};

async function inspectCapture(records) {
  const filePath = path.join(createTemporaryDirectory(), 'capture.jsonl');
  await writeFile(filePath, records.map((record) => `${JSON.stringify(record)}\n`).join(''));
  return runScript('cli/inspect.js', [filePath]);
}

describe('inspect', () => {
  test('prints each device of a capture, and each skipped entity with its reason', async () => {
    const messages = [
      { topic: 'homeassistant/light/lamp/config', payload: '{}' },
      { topic: 'homeassistant/sensor/plug/config', payload: createCounterConfig() },
    ];

    const { stdout } = await inspectCapture([FAN_MESSAGE, { messages }]);

    assert.deepEqual(stdout.trimEnd().split('\n'), [
      'Attic fan',
      '  id            fan/attic',
      '  kind          ventilation',
      '  capabilities  fanSpeed',
      '  modes         none',
      '  fan speed     0 to 4',
      '',
      'Skipped light/lamp: unsupported component "light"',
      'Skipped sensor/plug: belongs to a meter or a plug, not to a comfort device',
      'Devices: 1. Skipped entities: 2.',
    ]);
  });

  test('names the line of a capture that holds no message', async () => {
    await assert.rejects(inspectCapture([FAN_MESSAGE, { topic: 5 }]), {
      code: 1,
      stderr: /^line 2 must be JSON/,
    });
  });

  test('reads the broker at MQTT_URL', async (context) => {
    const broker = await startRecordingBroker(context);
    await broker.publishRetained(FAN_MESSAGE.topic, FAN_MESSAGE.payload);

    const { stdout } = await runScript('cli/inspect.js', [], { MQTT_URL: broker.url });

    assert.match(stdout, /^Attic fan\n/);
  });

  test('fails when the broker refuses the connection', async (context) => {
    const broker = await startRecordingBroker(context);
    broker.setReachable(false);

    await assert.rejects(runScript('cli/inspect.js', [broker.url]), {
      code: 1,
      stderr: /^The MQTT connection failed: .*Not authorized/,
    });
  });
});
