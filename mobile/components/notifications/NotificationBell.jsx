import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnreadCount } from '../../hooks/useNotifications';
import { colors, radii, spacing } from '../../theme';
import AppText from '../AppText';
import IconButton from '../IconButton';

const MAX_BADGE_COUNT = 9;

const NotificationBell = () => {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();

  return (
    <View style={styles.bell}>
      <IconButton
        icon="bell-outline"
        label={unreadCount > 0 ? t('unreadLabel', { count: unreadCount }) : t('title')}
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText variant="small" color={colors.onAccent} align="center" allowFontScaling={false}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bell: { alignSelf: 'flex-start' },
  badge: {
    backgroundColor: colors.accent,
    borderRadius: radii.tile,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    pointerEvents: 'none',
    position: 'absolute',
    right: 2,
    top: 2,
  },
});

export default NotificationBell;
