import { deviceUpdateSchema } from '@inglenook/domain/requestSchemas';
import { z } from 'zod';

const HEAT_PUMP_FED_KINDS = ['radiator', 'towelWarmer', 'airCon', 'interface'];

export function canBeFedByHeatPump(kind) {
  return HEAT_PUMP_FED_KINDS.includes(kind);
}

/**
 * @param {string} text A volume as people type it: "200", "200 L", "1,000" or "62,5".
 * @returns {number | null} Litres; null for an empty text, and NaN for an unreadable one.
 */
function parseLitres(text) {
  if (text.trim() === '') return null;
  const digits = text
    .replace(/\s/g, '')
    .replace(/l(itres?|iters?)?$/i, '')
    .replace(/,(?=\d{3}\b)/, '')
    .replace(',', '.');
  return /^\d+(\.\d*)?$/.test(digits) ? Number(digits) : NaN;
}

// The form hides the fields that do not apply to the chosen kind, so their values are dropped.
function convertFormValues({ heatPumpId, tankVolumeLitres, ...values }) {
  return {
    ...values,
    heatPumpId: canBeFedByHeatPump(values.kind) ? heatPumpId : null,
    tankVolumeLitres: values.kind === 'waterHeater' ? parseLitres(tankVolumeLitres) : null,
  };
}

/** Parses the values of the device form to the body of `PATCH /devices/:deviceId`. */
export const deviceFormSchema = z.preprocess(convertFormValues, deviceUpdateSchema);

export function getDeviceFormValues({ name, roomId, kind, heatPumpId, tankVolumeLitres }) {
  return { name, roomId, kind, heatPumpId, tankVolumeLitres: String(tankVolumeLitres ?? '') };
}

/** A name or kind that is not sent keeps following the bridge's announcements. */
export function getChangedFields(device, fields) {
  return Object.fromEntries(Object.entries(fields).filter(([key, value]) => value !== device[key]));
}
