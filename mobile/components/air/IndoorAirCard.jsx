import { useNavigation } from '@react-navigation/native';
import { useAirSensors } from '../../hooks/useIndoorAir';
import AirSensorTile from './AirSensorTile';

/** Home's card: the sensor with the worst air, named by its room when there are several. */
const IndoorAirCard = () => {
  const navigation = useNavigation();
  const [worstSensor, ...otherSensors] = useAirSensors();

  if (!worstSensor) return null;

  return (
    <AirSensorTile
      sensor={worstSensor}
      isRoomNamed={otherSensors.length > 0}
      onPress={() => navigation.navigate('IndoorAir', { deviceId: worstSensor.id })}
    />
  );
};

export default IndoorAirCard;
