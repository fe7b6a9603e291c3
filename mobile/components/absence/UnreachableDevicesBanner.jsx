import { useTranslation } from 'react-i18next';
import { isSensor } from '../../helpers/absencePlan';
import { formatNames } from '../../helpers/nameFormat';
import { useIsOnline } from '../../hooks/useConnection';
import { useDevices, useGetDeviceAvailability } from '../../hooks/useDevices';
import Banner from '../Banner';

const UNREACHABLE_AVAILABILITIES = ['deviceOffline', 'bridgeUnreachable'];

/**
 * Warns of unreachable devices, also those that have confirmed: a power cut may have reset them.
 * The unconfirmed devices of `absence` have a list of their own.
 */
const UnreachableDevicesBanner = ({ absence }) => {
  const { t } = useTranslation('absence');
  const isOnline = useIsOnline();
  const getAvailability = useGetDeviceAvailability();
  const devices = useDevices().filter(
    (device) =>
      UNREACHABLE_AVAILABILITIES.includes(getAvailability(device)) &&
      !isSensor(device) &&
      !absence?.unconfirmedDeviceIds.includes(device.id),
  );

  if (!isOnline || devices.length === 0) return null;

  return (
    <Banner
      title={t('unreachable.title')}
      message={t('unreachable.message', { names: formatNames(devices) })}
    />
  );
};

export default UnreachableDevicesBanner;
