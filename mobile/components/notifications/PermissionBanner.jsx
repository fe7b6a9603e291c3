import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/useNotifications';
import Banner from '../Banner';

/** Android does not reveal whether it will ask again, so a request always precedes the settings. */
const PermissionBanner = () => {
  const { t } = useTranslation('notifications');
  const { isMissing, wasRequestDenied, requestPermission, openSettings } =
    useNotificationPermission();

  if (!isMissing) return null;

  return (
    <Banner
      icon="bell-off-outline"
      title={t(wasRequestDenied ? 'permission.openSettings' : 'permission.allow')}
      message={t('permission.message')}
      onPress={wasRequestDenied ? openSettings : requestPermission}
    />
  );
};

export default PermissionBanner;
