import { useNavigation } from '@react-navigation/native';
import { useAbsenceSummary } from '../../hooks/useAbsenceSummary';
import Banner from '../Banner';

const AbsenceBanner = ({ absence }) => {
  const navigation = useNavigation();
  const { isProblem, ...content } = useAbsenceSummary(absence);

  return (
    <Banner
      {...content}
      tone={isProblem ? 'error' : 'accent'}
      onPress={() => navigation.navigate('Absence')}
    />
  );
};

export default AbsenceBanner;
