import { listFanSpeeds } from '@inglenook/domain/commands';
import { isAirPoor } from '@inglenook/domain/indoorAir';
import { useTranslation } from 'react-i18next';
import { useDeviceCommand } from '../../hooks/useDeviceCommand';
import { useDeviceState, useGetDeviceAvailability } from '../../hooks/useDevices';
import Banner from '../Banner';
import Button from '../Button';
import InlineError from '../InlineError';

/** Shown while the air is poor. A banner replaces it once the fan has confirmed its top speed. */
const RaiseVentilationButton = ({ sensor, ventilation }) => {
  const { t } = useTranslation('air');
  const getAvailability = useGetDeviceAvailability();
  const fanCommand = useDeviceCommand(ventilation.id, 'fanSpeed');
  const airQualityIndex = useDeviceState(sensor.id)?.airQualityIndex ?? null;

  if (!sensor.online || !isAirPoor(airQualityIndex)) return null;

  const topSpeed = listFanSpeeds(ventilation).at(-1);
  const isLive = getAvailability(ventilation) === 'live';
  if (isLive && fanCommand.reportedValue === topSpeed) {
    return <Banner tone="neutral" icon="fan" title={t('atTopSpeed')} message={ventilation.name} />;
  }

  const isRaising = fanCommand.isSending && fanCommand.value === topSpeed;

  return (
    <>
      <Button
        label={isRaising ? t('devices:sending') : t('raiseVentilation')}
        icon="fan-chevron-up"
        isLoading={isRaising}
        isDisabled={!isLive}
        onPress={() => fanCommand.sendValue(topSpeed)}
      />
      {fanCommand.errorMessage !== null && <InlineError message={fanCommand.errorMessage} />}
    </>
  );
};

export default RaiseVentilationButton;
