import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useConnection';
import Banner from '../Banner';

const ICONS = { bridgeUnreachable: 'router-wireless-off', deviceOffline: 'power-plug-off-outline' };

const AvailabilityBanner = ({ availability }) => {
  const { t } = useTranslation('devices');
  const isOnline = useIsOnline();

  // An offline phone shows the connection banner instead.
  if (!isOnline || !ICONS[availability]) return null;

  return (
    <Banner
      icon={ICONS[availability]}
      title={t(`availability.${availability}.title`)}
      message={t(`availability.${availability}.message`)}
    />
  );
};

export default AvailabilityBanner;
