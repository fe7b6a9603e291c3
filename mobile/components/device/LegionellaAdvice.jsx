import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import Banner from '../Banner';

const MIN_SAFE_SETPOINT_C = 55;

const LegionellaAdvice = ({ setpointC }) => {
  const { t } = useTranslation('devices');
  const { formatSetpoint } = useFormatters();

  if (setpointC === null || setpointC >= MIN_SAFE_SETPOINT_C) return null;

  const temperature = formatSetpoint(MIN_SAFE_SETPOINT_C, { hasUnit: true });
  return <Banner icon="water-alert-outline" message={t('hotWater.legionella', { temperature })} />;
};

export default LegionellaAdvice;
