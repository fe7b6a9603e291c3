import HomeRedirect from '../components/HomeRedirect';
import RoomForm from '../components/rooms/RoomForm';
import { useRoom } from '../hooks/useRooms';

const RoomEditScreen = ({ route }) => {
  const roomId = route.params?.roomId;
  const room = useRoom(roomId);

  return roomId && !room ? <HomeRedirect /> : <RoomForm room={room} />;
};

export default RoomEditScreen;
