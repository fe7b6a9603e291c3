import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';

// Below this, one decimal would show a small consumption as none.
const MIN_ONE_DECIMAL_KWH = 0.05;

/** `formatKWh` gives "12.5" and `formatEnergy` gives "12.5 kWh". */
export function useEnergyFormatters() {
  const { t } = useTranslation('consumption');
  const { formatNumber } = useFormatters();

  const formatKWh = (kWh) => formatNumber(kWh, kWh > 0 && kWh < MIN_ONE_DECIMAL_KWH ? 3 : 1);
  const formatEnergy = (kWh) => t('energy', { value: formatKWh(kWh) });
  return { formatKWh, formatEnergy };
}
