import { MINUTE_MS } from '@inglenook/domain/durations';
import { listBandDurations } from '@inglenook/domain/indoorAir';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getBandColor } from '../../helpers/airBands';
import { spacing } from '../../theme';
import AppText from '../AppText';
import ChartCard from '../charts/ChartCard';
import StatusDot from '../StatusDot';

function formatExactDuration(durationMs, t) {
  const totalMinutes = Math.max(Math.round(durationMs / MINUTE_MS), 1);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('duration.minutes', { minutes });
  return t(minutes === 0 ? 'duration.hours' : 'duration.hoursMinutes', { hours, minutes });
}

const BandDurationsCard = ({ history }) => {
  const { t } = useTranslation('air');
  const durations = listBandDurations(history.states, history.endMs).filter(
    ({ durationMs }) => durationMs > 0,
  );

  if (durations.length === 0) return null;

  return (
    <ChartCard title={t('timeInBands')}>
      <View style={styles.bar}>
        {durations.map(({ bandId, durationMs }) => (
          <View
            key={bandId}
            style={[
              styles.segment,
              { backgroundColor: getBandColor(bandId), flexGrow: durationMs },
            ]}
          />
        ))}
      </View>
      {durations.map(({ bandId, durationMs }) => (
        <View key={bandId} accessible style={styles.row}>
          <StatusDot color={getBandColor(bandId)} />
          <AppText style={styles.band}>{t(`bands.${bandId}`)}</AppText>
          <AppText variant="label">{formatExactDuration(durationMs, t)}</AppText>
        </View>
      ))}
    </ChartCard>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, marginVertical: spacing.xs },
  segment: { borderRadius: 4, height: 12, minWidth: 4 },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  band: { flex: 1 },
});

export default BandDurationsCard;
