import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  bridgeIdSchema,
  createLineSchema,
  emailSchema,
  instantSchema,
  localeSchema,
  timezoneSchema,
} from './fieldSchemas.js';

describe('bridgeIdSchema', () => {
  test('accepts any letter case, spaces, colons and dashes', () => {
    assert.equal(bridgeIdSchema.parse(' a4:c1-38f2 09Be '), 'A4C138F209BE');
  });

  test('rejects 11 characters', () => {
    assert.throws(() => bridgeIdSchema.parse('A4C138F209B'), /12 hexadecimal characters/);
  });
});

describe('createLineSchema', () => {
  test('collapses white space and control characters', () => {
    assert.equal(createLineSchema(30).parse(' Living\n\u0000 room '), 'Living room');
  });

  test('keeps accents and emoji', () => {
    assert.equal(createLineSchema(30).parse('Séjour 🛋️'), 'Séjour 🛋️');
  });

  test('rejects blank text', () => {
    assert.equal(createLineSchema(30).safeParse('  ').success, false);
  });
});

describe('emailSchema', () => {
  test('trims the address and lowers its case', () => {
    assert.equal(emailSchema.parse(' Home@Example.COM '), 'home@example.com');
  });

  test('accepts an ampersand', () => {
    assert.equal(emailSchema.parse('r&d@example.com'), 'r&d@example.com');
  });

  for (const address of ['home@example', 'home@example.com,pro@example.com']) {
    test(`rejects ${address}`, () => {
      assert.equal(emailSchema.safeParse(address).success, false);
    });
  }
});

describe('instantSchema', () => {
  test('accepts a time without seconds', () => {
    assert.deepEqual(
      instantSchema.parse('2025-03-01T10:00+01:00'),
      new Date('2025-03-01T09:00:00Z'),
    );
  });

  test('rejects a time without an offset', () => {
    assert.throws(() => instantSchema.parse('2025-03-01T10:00:00'), /with an offset/);
  });
});

describe('localeSchema', () => {
  test('reads the language of a tag', () => {
    assert.equal(localeSchema.parse(' FR_ca'), 'fr');
  });

  test('falls back to English', () => {
    assert.equal(localeSchema.parse('de-DE'), 'en');
  });
});

describe('timezoneSchema', () => {
  test('corrects the letter case', () => {
    assert.equal(timezoneSchema.parse('europe/paris'), 'Europe/Paris');
  });

  test('rejects an unknown zone', () => {
    assert.throws(() => timezoneSchema.parse('Europe/Lyon'), /IANA time zone/);
  });
});
