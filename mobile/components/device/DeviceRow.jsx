import { hasCapability } from '@inglenook/domain/devices';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getReadingColor } from '../../helpers/availability';
import { KIND_ICONS } from '../../helpers/deviceAppearance';
import { useDeviceState, useGetDeviceAvailability } from '../../hooks/useDevices';
import { useReadingFormatters } from '../../hooks/useReadingFormatters';
import { colors } from '../../theme';
import AppText from '../AppText';
import ListRow from '../ListRow';
import AvailabilityNote from './AvailabilityNote';

const DESCRIBED_FIELDS = [
  'mode',
  'setpointC',
  'fanSpeed',
  'hotWaterPct',
  'airQualityIndex',
  'co2ppm',
];

const DeviceRow = ({ device }) => {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  const { formatReading, describeReadings } = useReadingFormatters();
  const state = useDeviceState(device.id);
  const getAvailability = useGetDeviceAvailability();
  const availability = getAvailability(device);

  return (
    <ListRow
      icon={KIND_ICONS[device.kind]}
      iconColor={getReadingColor(availability, colors.accent)}
      title={device.name}
      subtitle={describeReadings(state, DESCRIBED_FIELDS) || t(`kinds.${device.kind}`)}
      trailing={
        hasCapability(device, 'tempC') && (
          <AppText variant="heading" color={getReadingColor(availability)}>
            {formatReading('tempC', state?.tempC)}
          </AppText>
        )
      }
      onPress={() => navigation.navigate('Device', { deviceId: device.id })}
    >
      {availability !== 'live' && <AvailabilityNote availability={availability} ts={state?.ts} />}
    </ListRow>
  );
};

export default DeviceRow;
