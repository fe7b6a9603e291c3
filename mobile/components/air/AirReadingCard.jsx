import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useAirReading } from '../../hooks/useIndoorAir';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import Hint from '../Hint';
import AirQualityBadge from './AirQualityBadge';
import BandScale from './BandScale';

const AirReadingCard = ({ sensor, onPress, children }) => {
  const { t } = useTranslation('air');
  const { formatNumber } = useFormatters();
  const reading = useAirReading(sensor);

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <AirQualityBadge reading={reading} size="large" />
        <View style={styles.texts}>
          <AppText variant="headline">{reading.word}</AppText>
          {reading.co2ppm !== null && (
            <Hint>{t('co2Value', { value: formatNumber(reading.co2ppm) })}</Hint>
          )}
          <Hint>{reading.advice}</Hint>
        </View>
      </View>
      <BandScale activeBandId={reading.bandId} />
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg },
  texts: { flex: 1, gap: 2 },
});

export default AirReadingCard;
