import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeviceState, useGetDeviceAvailability } from '../../hooks/useDevices';
import { useFormatters } from '../../hooks/useFormatters';
import { useAirReading } from '../../hooks/useIndoorAir';
import { useRoom } from '../../hooks/useRooms';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import AvailabilityNote from '../device/AvailabilityNote';
import Hint from '../Hint';
import AirQualityBadge from './AirQualityBadge';
import AirSparkline from './AirSparkline';

const AirSensorTile = ({ sensor, isRoomNamed, onPress }) => {
  const { t } = useTranslation('air');
  const { formatNumber } = useFormatters();
  const room = useRoom(sensor.roomId);
  const state = useDeviceState(sensor.id);
  const getAvailability = useGetDeviceAvailability();
  const reading = useAirReading(sensor);

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <AirQualityBadge reading={reading} size="medium" />
        <View style={styles.texts}>
          <Hint>{t('title')}</Hint>
          <AppText variant="heading">{reading.word}</AppText>
          {reading.co2ppm !== null && (
            <Hint>{t('ppm', { value: formatNumber(reading.co2ppm) })}</Hint>
          )}
        </View>
      </View>
      {isRoomNamed && <AppText variant="caption">{room?.name ?? sensor.name}</AppText>}
      {getAvailability(sensor) === 'phoneOffline' && (
        <AvailabilityNote availability="phoneOffline" ts={state?.ts} />
      )}
      <AirSparkline deviceId={sensor.id} color={reading.color} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.xs, justifyContent: 'center' },
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  texts: { flexShrink: 1 },
});

export default AirSensorTile;
