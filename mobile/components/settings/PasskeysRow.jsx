import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../ListRow';

const PasskeysRow = () => {
  const { t } = useTranslation('passkeys');
  const navigation = useNavigation();

  return (
    <ListRow
      icon="key-variant"
      title={t('title')}
      onPress={() => navigation.navigate('Passkeys')}
    />
  );
};

export default PasskeysRow;
