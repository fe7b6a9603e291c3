import { getOutdoorAirBandId } from '@inglenook/domain/outdoorAir';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import Hint from '../Hint';
import StatusDot from '../StatusDot';
import RecordAge from './RecordAge';

const BAND_COLORS = {
  good: colors.airBands[0],
  fair: colors.airBands[0],
  moderate: colors.airBands[1],
  poor: colors.airBands[2],
  veryPoor: colors.airBands[3],
  extremelyPoor: colors.airBands[4],
};

const OutdoorAirSummary = ({ outdoorAir, hasRefreshFailed }) => {
  const { t } = useTranslation('weather');
  const { formatNumber } = useFormatters();
  const bandId = getOutdoorAirBandId(outdoorAir);

  return (
    <View style={styles.summary}>
      <View style={styles.band}>
        <StatusDot color={BAND_COLORS[bandId]} />
        <AppText variant="label" style={styles.bandName}>
          {t(`airBands.${bandId}`)}
        </AppText>
      </View>
      <Hint>
        {t('pollutants', {
          pm25: formatNumber(outdoorAir.pm25),
          no2: formatNumber(outdoorAir.no2),
        })}
      </Hint>
      <RecordAge observedAt={outdoorAir.measuredAt} hasRefreshFailed={hasRefreshFailed} />
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { flexShrink: 1 },
  band: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, minHeight: spacing.xl },
  bandName: { flexShrink: 1 },
});

export default OutdoorAirSummary;
