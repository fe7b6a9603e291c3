import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../ListRow';

const NotificationSettingsRow = () => {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();

  return (
    <ListRow
      icon="bell-outline"
      title={t('title')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
};

export default NotificationSettingsRow;
