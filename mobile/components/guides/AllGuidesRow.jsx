import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GUIDE_ICON } from '../../helpers/guideSections';
import ListRow from '../ListRow';

const AllGuidesRow = () => {
  const { t } = useTranslation('guides');
  const navigation = useNavigation();

  return (
    <ListRow icon={GUIDE_ICON} title={t('title')} onPress={() => navigation.navigate('Guides')} />
  );
};

export default AllGuidesRow;
