import { useTranslation } from 'react-i18next';
import { useDeviceState } from '../../hooks/useDevices';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import BackHeader from '../BackHeader';
import GuideButton from '../guides/GuideButton';

const IndoorAirHeader = ({ sensor }) => {
  const { t } = useTranslation('air');
  const { formatAge } = useFormatters();
  const state = useDeviceState(sensor.id);
  const nowMs = useNow();

  const subtitle = state
    ? t('subtitle', { name: sensor.name, age: formatAge(state.ts, nowMs) })
    : sensor.name;

  return (
    <BackHeader
      title={t('title')}
      subtitle={subtitle}
      action={<GuideButton guideId={sensor.guideId} />}
    />
  );
};

export default IndoorAirHeader;
