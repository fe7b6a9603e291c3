import { useTranslation } from 'react-i18next';
import BackHeader from '../components/BackHeader';
import ConsumptionLayout from '../components/consumption/ConsumptionLayout';
import RoomReport from '../components/consumption/RoomReport';
import { usePeriodSelection } from '../hooks/usePeriodSelection';
import { useRoom } from '../hooks/useRooms';

const RoomConsumptionScreen = ({ route }) => {
  const { roomId, period, date } = route.params;
  const { t } = useTranslation('consumption');
  const room = useRoom(roomId);
  const selection = usePeriodSelection({ period, date });

  return (
    <ConsumptionLayout
      header={<BackHeader title={roomId ? room?.name : t('unassigned')} subtitle={t('byDevice')} />}
      selection={selection}
      renderReport={(report) => (
        <RoomReport report={report} roomId={roomId} period={selection.period} />
      )}
    />
  );
};

export default RoomConsumptionScreen;
