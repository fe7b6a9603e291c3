import { findDevicesToSwitch } from '@inglenook/domain/heatPumpGroups';
import { useTranslation } from 'react-i18next';
import { useSiteStore } from '../stores/siteStore';
import { useDialogs } from './useDialogs';

/** The names of the rooms that follow `device` into `mode`; of the devices, for those in no room. */
function listAffectedNames(device, mode) {
  const { devices, rooms, deviceStates } = useSiteStore.getState();
  const members = findDevicesToSwitch({ device, mode, devices, statesByDeviceId: deviceStates });
  const names = members.map(
    (member) => rooms.find((room) => room.id === member.roomId)?.name ?? member.name,
  );
  return [...new Set(names)];
}

/**
 * @returns {(mode: string) => Promise<boolean>} Whether `device` may take `mode`. It asks the user
 *   only when the change also switches other devices of the same heat pump.
 */
export function useHeatPumpConfirmation(device) {
  const { t } = useTranslation('devices');
  const { requestConfirmation } = useDialogs();

  return async (mode) => {
    const names = listAffectedNames(device, mode);
    if (names.length === 0) return true;

    return requestConfirmation({
      title: t(`heatPump.title.${mode}`),
      message: t('heatPump.message', { names: names.join(', ') }),
      confirmLabel: t('heatPump.confirm'),
    });
  };
}
