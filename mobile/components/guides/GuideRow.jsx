import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GUIDE_ICON } from '../../helpers/guideSections';
import ListRow from '../ListRow';

const GuideRow = ({ guideId, model }) => {
  const { t } = useTranslation('guides');
  const navigation = useNavigation();

  return (
    <ListRow
      icon={GUIDE_ICON}
      title={t('guide')}
      subtitle={model}
      onPress={() => navigation.navigate('Guide', { guideId })}
    />
  );
};

export default GuideRow;
