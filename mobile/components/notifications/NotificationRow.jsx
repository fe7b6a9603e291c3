import { URGENT_NOTIFICATION_KINDS } from '@inglenook/domain/notifications';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  formatNotification,
  getNotificationTarget,
  NOTIFICATION_ICONS,
} from '../../helpers/notificationContent';
import { useTemperatureUnit } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useConnection';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenNotificationTarget } from '../../hooks/useNotificationNavigation';
import { useNow } from '../../hooks/useNow';
import { useSiteSelection } from '../../hooks/useSite';
import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import ListRow from '../ListRow';

const NotificationRow = ({ notification, isNew, hasSiteName }) => {
  const { kind, siteId, siteName, createdAt } = notification;
  const { t, i18n } = useTranslation('notifications');
  const temperatureUnit = useTemperatureUnit();
  const { formatAge } = useFormatters();
  const nowMs = useNow();
  const isOnline = useIsOnline();
  const { selectedSiteId } = useSiteSelection();
  const openTarget = useOpenNotificationTarget();

  const { title, body } = formatNotification(notification, {
    language: i18n.language,
    temperatureUnit,
  });
  // Only the selected site is cached.
  const canOpen = isOnline || siteId === selectedSiteId;

  return (
    <ListRow
      icon={NOTIFICATION_ICONS[kind]}
      iconColor={URGENT_NOTIFICATION_KINDS.includes(kind) ? colors.error : colors.accent}
      title={title}
      subtitle={body}
      onPress={canOpen ? () => openTarget(getNotificationTarget(notification)) : undefined}
    >
      <AppText variant="small" color={colors.textSecondary} style={styles.origin}>
        {isNew && (
          <AppText variant="small" color={colors.accent}>
            {`${t('new')} · `}
          </AppText>
        )}
        {hasSiteName && `${siteName} · `}
        {formatAge(createdAt, nowMs)}
      </AppText>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  origin: { marginTop: spacing.xs },
});

export default NotificationRow;
