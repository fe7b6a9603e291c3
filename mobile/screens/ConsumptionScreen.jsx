import { useTranslation } from 'react-i18next';
import ConsumptionLayout from '../components/consumption/ConsumptionLayout';
import SiteReport from '../components/consumption/SiteReport';
import TitleHeader from '../components/TitleHeader';
import { usePeriodSelection } from '../hooks/usePeriodSelection';

const ConsumptionScreen = ({ navigation }) => {
  const { t } = useTranslation('consumption');
  const selection = usePeriodSelection();

  const handleRoomPress = (roomId) =>
    navigation.navigate('RoomConsumption', {
      roomId,
      period: selection.period,
      date: selection.date,
    });

  return (
    <ConsumptionLayout
      header={<TitleHeader title={t('title')} />}
      selection={selection}
      renderReport={(report) => (
        <SiteReport report={report} selection={selection} onRoomPress={handleRoomPress} />
      )}
      hasBottomBar
    />
  );
};

export default ConsumptionScreen;
