import { SCHEDULE_MODES } from '@inglenook/domain/schedules';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatNames } from '../../helpers/nameFormat';
import { useSchedulableDevices } from '../../hooks/useSchedules';
import Banner from '../Banner';

/** Names the room's devices that lack a mode that the week uses, and so skip those transitions. */
const UnsupportedModeNotes = ({ control, roomId }) => {
  const { t } = useTranslation('schedule');
  const transitions = useWatch({ control, name: 'transitions' });
  const roomDevices = useSchedulableDevices().filter((device) => device.roomId === roomId);

  return SCHEDULE_MODES.map((mode) => {
    const isUsed = transitions.some((transition) => transition.mode === mode);
    const devices = roomDevices.filter(({ modes }) => !modes.includes(mode));
    if (!isUsed || devices.length === 0) return null;

    const values = {
      names: formatNames(devices),
      count: devices.length,
      mode: t(`devices:modes.${mode}`),
    };
    return <Banner key={mode} message={t('unsupportedMode', values)} />;
  });
};

export default UnsupportedModeNotes;
