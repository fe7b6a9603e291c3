import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { useSite } from '../../hooks/useSite';
import { useWeather } from '../../hooks/useWeather';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import OutdoorAirSummary from './OutdoorAirSummary';
import WeatherSummary from './WeatherSummary';

/** For the site's own city, or else the account's. Hidden when that city has no recent data. */
const WeatherCard = () => {
  const { t } = useTranslation('weather');
  const navigation = useNavigation();
  const account = useAccount();
  const site = useSite();
  const hasSiteCity = Boolean(site?.cityId);
  const { cityId = null, city } = (hasSiteCity ? site : account) ?? {};
  const { weather, outdoorAir, hasRefreshFailed } = useWeather(cityId);

  const handlePress = () =>
    navigation.navigate('CitySearch', hasSiteCity ? { siteId: site.id } : {});

  if (cityId === null) {
    return (
      <ListGroup>
        <ListRow
          icon="weather-partly-cloudy"
          title={t('chooseCity')}
          subtitle={t('chooseCityHint')}
          onPress={handlePress}
        />
      </ListGroup>
    );
  }

  if (!weather && !outdoorAir) return null;

  return (
    <Card onPress={handlePress} style={styles.card}>
      {weather ? (
        <WeatherSummary weather={weather} hasRefreshFailed={hasRefreshFailed} />
      ) : (
        <AppText variant="heading">{city}</AppText>
      )}
      {outdoorAir && (
        <OutdoorAirSummary outdoorAir={outdoorAir} hasRefreshFailed={hasRefreshFailed} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    justifyContent: 'space-between',
  },
});

export default WeatherCard;
