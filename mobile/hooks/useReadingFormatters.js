import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';

function hasReading(state, field) {
  if (field === 'setpointC' && state?.mode === 'off') return false;
  return (state?.[field] ?? null) !== null;
}

/** Formatters that take the name of a DeviceState field. */
export function useReadingFormatters() {
  const { t } = useTranslation('devices');
  const { formatDegrees, formatNumber, formatPercent, formatSetpoint } = useFormatters();

  const formatReading = (field, value) => {
    if (field === 'mode') return t(`modes.${value}`);
    if (field === 'tempC') return formatDegrees(value);
    if (field === 'setpointC') return formatSetpoint(value);
    if (field === 'hotWaterPct') return formatPercent(value);
    return formatNumber(value);
  };

  /** @returns {string} Those of `fields` that `state` has, such as "Comfort · Set 21°"; or empty. */
  const describeReadings = (state, fields) =>
    fields
      .filter((field) => hasReading(state, field))
      .map((field) => t(`readings.${field}`, { value: formatReading(field, state[field]) }))
      .join(' · ');

  return { formatReading, describeReadings };
}
