import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createStateVariables, renderTemplate } from './templates.js';

describe('renderTemplate', () => {
  for (const [template, payload, expectedText] of [
    [undefined, ' 20.5\n', '20.5'],
    [' {{ value_json.level }} ', '{"level":3}', '3'],
    ['{{ value_json.up }}', '{"up":true}', 'True'],
    ['{{ value.lower() }}', 'HEAT', 'heat'],
    ['{{ value | multiply(0.5) }}', '41', '20.5'],
    ['{{ float(value, 0) }}', 'unknown', '0'],
  ]) {
    test(`renders ${template} as ${expectedText}`, () => {
      assert.equal(renderTemplate(template, createStateVariables(payload)), expectedText);
    });
  }

  test('stops a template that loops for too long', () => {
    const template = '{% for index in range(99999) %}{% endfor %}';

    assert.throws(() => renderTemplate(template, { value: '' }), /out of fuel/);
  });

  test('still renders after a template that builds a cyclic value', () => {
    const template = '{% set state = namespace() %}{% set state.self = state %}{{ state }}';
    assert.throws(() => renderTemplate(template, { value: '' }));

    assert.equal(renderTemplate('{{ value + 1 }}', { value: 1 }), '2');
  });
});

describe('createStateVariables', () => {
  test('leaves out JSON that is nested too deeply', () => {
    const payload = '['.repeat(5000) + ']'.repeat(5000);

    assert.deepEqual(createStateVariables(payload), { value: payload });
  });
});
