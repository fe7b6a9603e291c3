import { isPlainObject } from 'es-toolkit';
import fc from 'fast-check';

const EDGE_CASE_TEXTS = [
  '',
  ' ',
  '\0',
  '\ud800',
  '%',
  '\\',
  "'",
  '{"',
  '__proto__',
  'constructor',
  '1e999',
  '00000000-0000-0000-0000-000000000000',
  '1970-01-01T00:00:00Z',
  '2199-12-31T23:59:59Z',
  '2025-02-30',
  '🔥'.repeat(200),
];
const EDGE_CASE_NUMBERS = [0, -1, 0.5, 2 ** 31, Number.MIN_VALUE, Number.MAX_VALUE];

const textArbitrary = fc.oneof(fc.constantFrom(...EDGE_CASE_TEXTS), fc.string({ unit: 'binary' }));
const numberArbitrary = fc.oneof(fc.constantFrom(...EDGE_CASE_NUMBERS), fc.integer(), fc.double());
const valueArbitrary = fc.oneof(
  textArbitrary,
  numberArbitrary,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(null, undefined),
);

function createSameTypeArbitrary(example) {
  if (Array.isArray(example)) {
    return fc.array(fc.oneof(...example.map(createMutationArbitrary)), { maxLength: 3 });
  }
  if (isPlainObject(example)) return createFieldMutationArbitrary(example);
  if (typeof example === 'string') {
    return fc.oneof(
      textArbitrary,
      textArbitrary.map((suffix) => example + suffix),
    );
  }
  return typeof example === 'number' ? numberArbitrary : fc.boolean();
}

function createMutationArbitrary(example) {
  return fc.oneof(
    { weight: 1, arbitrary: fc.constant(example) },
    { weight: 6, arbitrary: createSameTypeArbitrary(example) },
    { weight: 1, arbitrary: valueArbitrary },
  );
}

/**
 * Wholly random input rarely passes validation, so this changes one field of a valid input.
 *
 * @param {object} example Valid JSON, without empty arrays or objects.
 * @returns {fc.Arbitrary<object>}
 */
export function createFieldMutationArbitrary(example) {
  const arbitraries = Object.entries(example).map(([key, value]) =>
    createMutationArbitrary(value).map((mutation) => ({ ...example, [key]: mutation })),
  );
  return fc.oneof(...arbitraries);
}
