import { hasCapability } from '@inglenook/domain/devices';
import { getSetpointRange } from '@inglenook/domain/setpoints';
import { useTranslation } from 'react-i18next';
import AirQualitySummary from '../components/air/AirQualitySummary';
import AvailabilityBanner from '../components/device/AvailabilityBanner';
import DeviceHeader from '../components/device/DeviceHeader';
import DeviceHistoryCard from '../components/device/DeviceHistoryCard';
import DeviceOverview from '../components/device/DeviceOverview';
import FanSpeedControl from '../components/device/FanSpeedControl';
import HotWaterCard from '../components/device/HotWaterCard';
import LegionellaAdvice from '../components/device/LegionellaAdvice';
import ModeControl from '../components/device/ModeControl';
import RoomSuggestion from '../components/device/RoomSuggestion';
import SetpointControl from '../components/device/SetpointControl';
import GuideRow from '../components/guides/GuideRow';
import HomeRedirect from '../components/HomeRedirect';
import ListGroup from '../components/ListGroup';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import { getChartField, hasHotWaterLevel } from '../helpers/deviceCapabilities';
import { useDevice, useDeviceState, useGetDeviceAvailability } from '../hooks/useDevices';
import { useSiteRefresh } from '../hooks/useSite';

const DeviceScreen = ({ navigation, route }) => {
  const { deviceId } = route.params;
  const { t } = useTranslation('devices');
  const device = useDevice(deviceId);
  const state = useDeviceState(deviceId);
  const getAvailability = useGetDeviceAvailability();
  const refreshSite = useSiteRefresh();

  if (!device) return <HomeRedirect />;

  const availability = getAvailability(device);
  const range = getSetpointRange(device, state?.mode);
  const chartField = getChartField(device);
  const openEditor = () => navigation.navigate('DeviceEdit', { deviceId });

  return (
    <Screen header={<DeviceHeader device={device} state={state} />} onRefresh={refreshSite}>
      <AvailabilityBanner availability={availability} />
      {hasHotWaterLevel(device) && <HotWaterCard device={device} onPress={openEditor} />}
      {range ? (
        <SetpointControl
          device={device}
          state={state}
          range={range}
          isLive={availability === 'live'}
        />
      ) : (
        <DeviceOverview device={device} state={state} availability={availability} />
      )}
      {device.kind === 'waterHeater' && state && <LegionellaAdvice setpointC={state.setpointC} />}
      {hasCapability(device, 'mode') && <ModeControl device={device} />}
      {hasCapability(device, 'fanSpeed') && <FanSpeedControl deviceId={deviceId} />}
      {hasCapability(device, 'airQualityIndex') && <AirQualitySummary deviceId={deviceId} />}
      {chartField && <DeviceHistoryCard deviceId={deviceId} field={chartField} />}
      <RoomSuggestion device={device} />
      <ListGroup>
        <GuideRow guideId={device.guideId} model={device.model} />
        <ListRow icon="pencil-outline" title={t('edit.title')} onPress={openEditor} />
      </ListGroup>
    </Screen>
  );
};

export default DeviceScreen;
