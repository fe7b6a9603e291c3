import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  createClimateConfig,
  createControlConfig,
  createFanConfig,
} from '../../testing/discoveryConfigs.js';
import {
  createTestAppliance,
  createTestAppliances,
  createThermostat,
} from '../../testing/testAppliance.js';

const EMS_CONFIGS = {
  'select/ventilation_ventmode': createControlConfig('level', {
    options: ['Automatik', 'aus', 'S1', 'S2', 'S3', 'S4', 'Bedarf', 'Party'],
  }),
};

function createFan(overrides, state = { power: 'ON' }) {
  return createTestAppliance({ 'fan/attic': createFanConfig(overrides) }, state);
}

describe('a fan', () => {
  for (const [behaviour, config, speed, expectedCommands] of [
    ['scales a speed to the default range', {}, '3', ['speed=75']],
    [
      "rounds up within the device's range",
      { speed_range_min: 3, speed_range_max: 9 },
      '1',
      ['speed=4'],
    ],
    ['sends the speed itself with fewer than four', { speed_range_max: 3 }, '2', ['speed=2']],
    ['refuses a speed that it lacks', { speed_range_max: 3 }, '4', null],
    ['switches off for speed 0', {}, '0', ['power=OFF']],
    [
      'stops with a speed when one topic takes both',
      { command_topic: 'speed/set' },
      '0',
      ['speed=0'],
    ],
    ['cannot stop when its off payload selects auto', { payload_off: 'auto' }, '0', null],
    [
      'uses presets without a percentage',
      { percentage_command_topic: undefined, preset_modes: ['High', 'Low'] },
      '1',
      ['preset=Low'],
    ],
    [
      'has one speed with only a switch',
      { percentage_command_topic: undefined },
      '1',
      ['power=ON'],
    ],
  ]) {
    test(behaviour, () => {
      assert.deepEqual(createFan(config).sendSetting('fanSpeed', speed), expectedCommands);
    });
  }

  test('switches on before it sets a speed', () => {
    assert.deepEqual(createFan({}, { power: 'OFF' }).sendSetting('fanSpeed', '2'), [
      'power=ON',
      'speed=50',
    ]);
  });

  for (const [state, expectedSpeed] of [
    [{ power: 'OFF', speed: 50 }, 0],
    [{ power: 'ON', speed: 0 }, 0],
    [{ power: 'ON', speed: 3 }, 1],
    [{ power: 'ON', speed: 52 }, 2],
    [{ power: 'ON', speed: 'None' }, null],
  ]) {
    test(`reads ${JSON.stringify(state)} as speed ${expectedSpeed}`, () => {
      assert.equal(createFan({}, state).readings.fanSpeed, expectedSpeed);
    });
  }
});

describe('a fan that is turned down', () => {
  for (const [behaviour, earlierSpeeds, expectedCommands] of [
    ['returns from a stop to its raw speed', ['0'], ['power=ON', 'speed=47']],
    ['returns from a repeated low speed to its raw speed', ['1', '1'], ['speed=47']],
    ['keeps its raw speed when the return is repeated', ['0', '2'], ['speed=47']],
    ['drops its raw speed once another is chosen', ['0', '4'], ['speed=50']],
  ]) {
    test(behaviour, () => {
      const fan = createFan({}, { power: 'ON', speed: 47 });
      for (const speed of earlierSpeeds) fan.applySetting('fanSpeed', speed);

      assert.deepEqual(fan.sendSetting('fanSpeed', '2'), expectedCommands);
    });
  }
});

describe('a fan whose command template has three payloads', () => {
  const config = { pct_cmd_tpl: "{{ 'high' if value > 90 else 'mid' if value > 40 else 'low' }}" };

  test('offers three speeds', () => {
    assert.equal(createFan(config).description.maxFanSpeed, 3);
  });

  test('sends the highest payload for speed 3', () => {
    assert.deepEqual(createFan(config).sendSetting('fanSpeed', '3'), ['speed=high']);
  });
});

describe('a fan that is switched off in its auto preset', () => {
  const config = { preset_modes: ['Auto'] };
  const state = { power: 'OFF', preset: 'Auto' };

  test('has no mode', () => {
    assert.equal(createFan(config, state).readings.mode, null);
  });

  test('is switched on by the mode auto', () => {
    assert.deepEqual(createFan(config, state).sendSetting('mode', 'auto'), [
      'power=ON',
      'preset=Auto',
    ]);
  });
});

describe('a fan in a program with a speed', () => {
  function createHolidayFan() {
    return createFan({ preset_modes: ['Holiday'] }, { power: 'ON', speed: 47, preset: 'Holiday' });
  }

  function createStoppedFan() {
    const fan = createHolidayFan();
    fan.applySetting('fanSpeed', '0');
    return fan;
  }

  test('returns from a stop to the program', () => {
    assert.deepEqual(createStoppedFan().sendSetting('fanSpeed', '2'), [
      'power=ON',
      'speed=47',
      'preset=Holiday',
    ]);
  });

  test('returns from a repeated low speed to the program', () => {
    const fan = createHolidayFan();
    fan.applySetting('fanSpeed', '1');
    fan.reportState({ preset: 'None' });
    fan.applySetting('fanSpeed', '1');

    assert.deepEqual(fan.sendSetting('fanSpeed', '2'), ['speed=47', 'preset=Holiday']);
  });

  test('keeps the program when the return is repeated', () => {
    const fan = createStoppedFan();
    fan.applySetting('fanSpeed', '2');

    assert.deepEqual(fan.sendSetting('fanSpeed', '2'), ['speed=47', 'preset=Holiday']);
  });

  test('does not return to a boost', () => {
    const fan = createFan(
      { preset_modes: ['Boost'] },
      { power: 'ON', speed: 100, preset: 'Boost' },
    );
    fan.applySetting('fanSpeed', '0');

    assert.deepEqual(fan.sendSetting('fanSpeed', '4'), ['power=ON', 'speed=100']);
  });

  test('takes any other speed without the program', () => {
    assert.deepEqual(createStoppedFan().sendSetting('fanSpeed', '4'), ['power=ON', 'speed=100']);
  });

  test('drops a program that resumed at another speed', () => {
    const fan = createStoppedFan();
    fan.applySetting('fanSpeed', '2');
    fan.reportState({ speed: 100 });

    assert.deepEqual(fan.sendSetting('fanSpeed', '2'), ['speed=47']);
  });
});

describe('a fan that was stopped in its second automatic program', () => {
  for (const [field, value, expectedCommands] of [
    ['mode', 'auto', ['power=ON', 'preset=smart']],
    ['fanSpeed', '2', ['power=ON', 'speed=50']],
  ]) {
    test(`sends ${expectedCommands.at(-1)} for ${field} ${value}`, () => {
      const fan = createFan(
        { preset_modes: ['auto', 'smart'] },
        { power: 'ON', speed: 50, preset: 'smart' },
      );
      fan.applySetting('fanSpeed', '0');
      fan.reportState({ preset: 'None' });

      assert.deepEqual(fan.sendSetting(field, value), expectedCommands);
    });
  }
});

describe('EMS-ESP ventilation', () => {
  test('reads on demand as auto', () => {
    assert.equal(createTestAppliance(EMS_CONFIGS, { level: 'Bedarf' }).readings.mode, 'auto');
  });

  for (const [field, value, expectedCommand] of [
    ['fanSpeed', '0', 'level=aus'],
    ['fanSpeed', '4', 'level=S4'],
    ['mode', 'auto', 'level=Automatik'],
  ]) {
    test(`sends ${expectedCommand} for ${field} ${value}`, () => {
      assert.deepEqual(createTestAppliance(EMS_CONFIGS).sendSetting(field, value), [
        expectedCommand,
      ]);
    });
  }
});

describe("an air conditioner's fan", () => {
  const config = { fan_modes: ['auto', 'high', 'medium', 'low'] };

  test('orders its modes by speed', () => {
    assert.deepEqual(createThermostat(config).sendSetting('fanSpeed', '1'), ['speed=low']);
  });

  test('has no speed in auto', () => {
    assert.equal(createThermostat(config, { speed: 'auto' }).readings.fanSpeed, null);
  });
});

describe("a fan on a thermostat's device", () => {
  function createBlower(fanOverrides) {
    const [, blower] = createTestAppliances({
      'climate/coil': createClimateConfig(),
      'fan/coil': createFanConfig(fanOverrides),
    });
    return blower;
  }

  test('does not offer speed 0 when neither has a name', () => {
    assert.equal(createBlower().description.minFanSpeed, 1);
  });

  test('still takes speed 0, for a return to off', () => {
    assert.deepEqual(createBlower().sendSetting('fanSpeed', '0'), ['power=OFF']);
  });

  test('offers speed 0 when it has a name', () => {
    assert.equal(createBlower({ name: 'Extractor' }).description.minFanSpeed, 0);
  });
});
