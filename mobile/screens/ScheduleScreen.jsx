import HomeRedirect from '../components/HomeRedirect';
import ScheduleForm from '../components/schedule/ScheduleForm';
import { useRoom } from '../hooks/useRooms';

const ScheduleScreen = ({ route }) => {
  const room = useRoom(route.params.roomId);

  return room ? <ScheduleForm room={room} /> : <HomeRedirect />;
};

export default ScheduleScreen;
