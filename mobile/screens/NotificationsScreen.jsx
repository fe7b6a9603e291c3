import { useTranslation } from 'react-i18next';
import BackHeader from '../components/BackHeader';
import IconButton from '../components/IconButton';
import NotificationList from '../components/notifications/NotificationList';
import Screen from '../components/Screen';
import { colors } from '../theme';

const NotificationsScreen = ({ navigation }) => {
  const { t } = useTranslation('notifications');

  const settingsButton = (
    <IconButton
      icon="cog-outline"
      color={colors.accent}
      label={t('settingsTitle')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );

  return (
    <Screen isScrollable={false} header={<BackHeader title={t('title')} action={settingsButton} />}>
      <NotificationList />
    </Screen>
  );
};

export default NotificationsScreen;
