import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '../ListRow';

const LinkRow = ({ icon, titleKey, routeName }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return <ListRow icon={icon} title={t(titleKey)} onPress={() => navigation.navigate(routeName)} />;
};

export default LinkRow;
