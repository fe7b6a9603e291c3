import { HISTORY_RANGES } from '@inglenook/domain/deviceStates';
import { findVentilation } from '@inglenook/domain/indoorAir';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AirHistory from '../components/air/AirHistory';
import AirReadingCard from '../components/air/AirReadingCard';
import AirSensorPicker from '../components/air/AirSensorPicker';
import IndoorAirHeader from '../components/air/IndoorAirHeader';
import RaiseVentilationButton from '../components/air/RaiseVentilationButton';
import BackHeader from '../components/BackHeader';
import FanSpeedControl from '../components/device/FanSpeedControl';
import EmptyView from '../components/EmptyView';
import HomeRedirect from '../components/HomeRedirect';
import Screen from '../components/Screen';
import SegmentedControl from '../components/SegmentedControl';
import { useDevices } from '../hooks/useDevices';
import { useAirSensors } from '../hooks/useIndoorAir';
import { useSite, useSiteRefresh } from '../hooks/useSite';

const IndoorAirScreen = ({ navigation, route }) => {
  const { deviceId } = route.params;
  const { t } = useTranslation('air');
  const site = useSite();
  const devices = useDevices();
  const sensors = useAirSensors();
  const refreshSite = useSiteRefresh();
  const [range, setRange] = useState('day');

  if (!site) return <HomeRedirect />;

  const sensor = sensors.find(({ id }) => id === deviceId);
  if (!sensor) {
    return (
      <Screen header={<BackHeader title={t('title')} />}>
        <EmptyView icon="air-filter" title={t('sensorRemoved')} />
      </Screen>
    );
  }

  const ventilation = findVentilation(sensor, devices);

  return (
    <Screen header={<IndoorAirHeader sensor={sensor} />} onRefresh={refreshSite}>
      {sensors.length > 1 && (
        <AirSensorPicker
          sensors={sensors}
          selectedId={deviceId}
          onSelect={(sensorId) => navigation.setParams({ deviceId: sensorId })}
        />
      )}
      <AirReadingCard sensor={sensor}>
        {ventilation && <RaiseVentilationButton sensor={sensor} ventilation={ventilation} />}
      </AirReadingCard>
      <SegmentedControl
        label={t('range')}
        options={HISTORY_RANGES.map((value) => ({ value, label: t(`ranges.${value}`) }))}
        value={range}
        onChange={setRange}
      />
      <AirHistory sensor={sensor} ventilation={ventilation} range={range} />
      {ventilation && <FanSpeedControl deviceId={ventilation.id} />}
    </Screen>
  );
};

export default IndoorAirScreen;
