import { getHotWaterLevel } from '@inglenook/domain/deviceStates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getReadingColor } from '../../helpers/availability';
import { useDeviceState, useGetDeviceAvailability } from '../../hooks/useDevices';
import { useFormatters } from '../../hooks/useFormatters';
import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import Hint from '../Hint';
import AvailabilityNote from './AvailabilityNote';
import TankGauge from './TankGauge';

const HotWaterCard = ({ device, title, onPress, style }) => {
  const { t } = useTranslation('devices');
  const { formatNumber, formatPercent } = useFormatters();
  const state = useDeviceState(device.id);
  const getAvailability = useGetDeviceAvailability();

  const availability = getAvailability(device);
  const isLive = availability === 'live';
  const { hotWaterPct, hotWaterLitres, isEstimate } = getHotWaterLevel(device, state);
  const hasLitres = hotWaterLitres !== null;

  return (
    <Card onPress={onPress} style={[styles.card, style]}>
      <View style={styles.level}>
        <TankGauge levelPct={hotWaterPct} isLive={isLive} />
        <View style={styles.texts}>
          <Hint>{title ?? t('fields.hotWaterPct')}</Hint>
          {isEstimate && !hasLitres && hotWaterPct !== null && <Hint>{t('hotWater.about')}</Hint>}
          <AppText variant="headline" color={getReadingColor(availability)}>
            {formatPercent(hotWaterPct)}
          </AppText>
          {hasLitres && (
            <Hint>
              {t(isEstimate ? 'hotWater.estimatedLitres' : 'hotWater.litres', {
                litres: formatNumber(hotWaterLitres),
              })}
            </Hint>
          )}
        </View>
      </View>
      {isLive && !hasLitres && device.tankVolumeLitres === null && (
        <Hint color={colors.accent}>{t('hotWater.addTankSize')}</Hint>
      )}
      {!isLive && <AvailabilityNote availability={availability} ts={state?.ts} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, justifyContent: 'center' },
  level: { alignItems: 'center', flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});

export default HotWaterCard;
