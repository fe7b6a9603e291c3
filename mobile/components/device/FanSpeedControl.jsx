import { listFanSpeeds } from '@inglenook/domain/commands';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/useDevices';
import CommandTiles from './CommandTiles';

const FanSpeedControl = ({ deviceId }) => {
  const { t } = useTranslation('devices');
  const device = useDevice(deviceId);

  const options = listFanSpeeds(device).map((fanSpeed) =>
    fanSpeed === 0
      ? { value: fanSpeed, label: t('modes.off'), icon: 'fan-off' }
      : { value: fanSpeed, label: String(fanSpeed), icon: 'fan' },
  );

  return (
    <CommandTiles device={device} field="fanSpeed" title={t('fields.fanSpeed')} options={options} />
  );
};

export default FanSpeedControl;
