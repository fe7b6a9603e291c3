import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GUIDE_ICON } from '../../helpers/guideSections';
import { colors } from '../../theme';
import IconButton from '../IconButton';

const GuideButton = ({ guideId }) => {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();

  return (
    <IconButton
      icon={GUIDE_ICON}
      color={colors.accent}
      label={t('help')}
      onPress={() => navigation.navigate('Guide', { guideId })}
    />
  );
};

export default GuideButton;
