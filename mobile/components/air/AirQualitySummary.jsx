import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAirSensors } from '../../hooks/useIndoorAir';
import { colors } from '../../theme';
import AppText from '../AppText';
import AirReadingCard from './AirReadingCard';

/** A device's air quality, linked to its history. Renders nothing if it does not measure any. */
const AirQualitySummary = ({ deviceId }) => {
  const { t } = useTranslation('air');
  const navigation = useNavigation();
  const sensor = useAirSensors().find(({ id }) => id === deviceId);

  if (!sensor) return null;

  return (
    <AirReadingCard sensor={sensor} onPress={() => navigation.navigate('IndoorAir', { deviceId })}>
      <AppText variant="label" color={colors.accent} align="center">
        {t('seeHistory')}
      </AppText>
    </AirReadingCard>
  );
};

export default AirQualitySummary;
