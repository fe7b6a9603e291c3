import { Environment } from 'minijinja-js';

const TEMPLATE_FUEL = 10_000;
/** Deeper values could overflow the template engine's stack, which all devices share. */
const MAX_JSON_DEPTH = 20;

function convertToFloat(value, defaultValue) {
  const number = Number.parseFloat(value);
  if (Number.isFinite(number)) return number;
  if (defaultValue === undefined) throw new Error(`value must be a number, received ${value}`);
  return defaultValue;
}

function requireDefined(value) {
  if (value === undefined) throw new Error('value must be defined');
  return value;
}

const environment = new Environment();
environment.pycompat = true;
environment.fuel = TEMPLATE_FUEL;
// Printing a namespace that contains itself would also overflow that stack.
environment.removeGlobal('namespace');
// Home Assistant's most common additions to Jinja.
environment.addFilter('is_defined', requireDefined);
environment.addFilter('multiply', (value, factor) => convertToFloat(value) * factor);
environment.addFunction('float', convertToFloat);
environment.addFunction('int', (...args) => Math.trunc(convertToFloat(...args)));

function isWithinDepth(value, maxDepth) {
  if (value === null || typeof value !== 'object') return true;
  return maxDepth > 0 && Object.values(value).every((item) => isWithinDepth(item, maxDepth - 1));
}

/**
 * @param {string} payload A state message.
 * @returns {{ value: string, value_json?: unknown }} The variables of a state template.
 */
export function createStateVariables(payload) {
  try {
    const json = JSON.parse(payload);
    if (isWithinDepth(json, MAX_JSON_DEPTH)) return { value: payload, value_json: json };
  } catch {
    // Plain text is a valid payload.
  }
  return { value: payload };
}

/**
 * @param {string} [template] Jinja source. Without one, the result is `variables.value`.
 * @param {{ value: string|number }} variables
 * @returns {string} The trimmed result.
 * @throws When the template is invalid, fails or runs out of fuel.
 */
export function renderTemplate(template, variables) {
  return (template ? environment.renderStr(template, variables) : String(variables.value)).trim();
}
