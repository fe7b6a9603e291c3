import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import Hint from '../Hint';
import Icon from '../Icon';
import RecordAge from './RecordAge';

const CONDITION_ICONS = {
  clear: 'weather-sunny',
  partlyCloudy: 'weather-partly-cloudy',
  cloudy: 'weather-cloudy',
  fog: 'weather-fog',
  rain: 'weather-pouring',
  snow: 'weather-snowy',
  thunderstorm: 'weather-lightning',
};

const WeatherSummary = ({ weather, hasRefreshFailed }) => {
  const { t } = useTranslation('weather');
  const { formatTemperature } = useFormatters();

  return (
    <View style={styles.summary}>
      <Icon name={CONDITION_ICONS[weather.condition]} size={36} color={colors.accent} />
      <View style={styles.texts}>
        <AppText variant="heading">
          {formatTemperature(weather.tempC, { digits: 0 })} · {weather.city}
        </AppText>
        <Hint>{t(`conditions.${weather.condition}`)}</Hint>
        <RecordAge observedAt={weather.fetchedAt} hasRefreshFailed={hasRefreshFailed} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: spacing.md },
  texts: { flexShrink: 1 },
});

export default WeatherSummary;
