/** What the hvac modes mean on a device that follows the convention. */
const STANDARD_HVAC_NAMES = {
  off: ['off'],
  heat: ['heat'],
  cool: ['cool'],
  auto: ['auto', 'heat_cool'],
};

/** Models whose hvac modes mean something else, which discovery does not show. */
const MODEL_EXCEPTIONS = [
  {
    // `heat` opens the valve fully, whatever the setpoint. `auto` regulates.
    deviceKey: 'model_id',
    pattern: /^(TS0601_thermostat|07732L|P5630S|HY368|SPZB0001|COZB0001|CoZB_dha)$/,
    hvacNames: { off: ['off'], boost: ['heat'], auto: ['auto'] },
  },
  {
    // `off` is the `antifrost` preset.
    deviceKey: 'model_id',
    pattern: /^APRM-04-005$/,
    hvacNames: { frostProtection: ['off'], heat: ['heat'] },
  },
  {
    // On these Z-Wave valves `cool` is energy-saving heat.
    deviceKey: 'model',
    pattern: /\b(spirit|stella ?z?)\b/i,
    hvacNames: { off: ['off'], heat: ['heat'], eco: ['cool'], auto: ['auto'] },
  },
];

/** @returns {Record<string, string[]>} For each mode, the hvac modes that give it on this model. */
export function getHvacNames({ device }) {
  const exception = MODEL_EXCEPTIONS.find(({ deviceKey, pattern }) =>
    pattern.test(device?.[deviceKey] ?? ''),
  );
  return exception?.hvacNames ?? STANDARD_HVAC_NAMES;
}
