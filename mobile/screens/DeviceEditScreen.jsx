import DeviceForm from '../components/device/DeviceForm';
import HomeRedirect from '../components/HomeRedirect';
import { useDevice } from '../hooks/useDevices';

const DeviceEditScreen = ({ route }) => {
  const device = useDevice(route.params.deviceId);

  return device ? <DeviceForm device={device} /> : <HomeRedirect />;
};

export default DeviceEditScreen;
