import { MODES } from '@inglenook/domain/devices';
import { useTranslation } from 'react-i18next';
import { MODE_APPEARANCES } from '../../helpers/deviceAppearance';
import { useHeatPumpConfirmation } from '../../hooks/useHeatPumpConfirmation';
import CommandTiles from './CommandTiles';

const ModeControl = ({ device }) => {
  const { t } = useTranslation('devices');
  const confirmModeChange = useHeatPumpConfirmation(device);

  const options = MODES.filter((mode) => device.modes.includes(mode)).map((mode) => ({
    value: mode,
    label: t(`modes.${mode}`),
    icon: MODE_APPEARANCES[mode].icon,
  }));

  return (
    <CommandTiles
      device={device}
      field="mode"
      title={t('fields.mode')}
      options={options}
      confirmChange={confirmModeChange}
    />
  );
};

export default ModeControl;
