import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useFormatters } from '../../hooks/useFormatters';
import AppText from '../AppText';

const SIZES = {
  medium: { diameter: 52, strokeWidth: 4.5, textVariant: 'heading' },
  large: { diameter: 100, strokeWidth: 8, textVariant: 'value' },
};
const FILL_OPACITY = 0.16;

/** `reading` comes from useAirReading. */
const AirQualityBadge = ({ reading, size }) => {
  const { t } = useTranslation('air');
  const { formatNumber } = useFormatters();
  const { diameter, strokeWidth, textVariant } = SIZES[size];
  const value = formatNumber(reading.airQualityIndex);

  return (
    <View accessible role="img" aria-label={t('indexValue', { value })}>
      <Svg width={diameter} height={diameter}>
        <Circle
          cx={diameter / 2}
          cy={diameter / 2}
          r={(diameter - strokeWidth) / 2}
          stroke={reading.color}
          strokeWidth={strokeWidth}
          fill={reading.color}
          fillOpacity={FILL_OPACITY}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <AppText variant={textVariant} maxFontSizeMultiplier={1.15}>
          {value}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});

export default AirQualityBadge;
