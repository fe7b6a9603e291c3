import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useAbsenceSummary } from '../../hooks/useAbsenceSummary';
import { colors, spacing } from '../../theme';
import Card from '../Card';
import StatusHeading from './StatusHeading';

/** Also the confirmation of Save: unlike an alert, it keeps up as the devices answer. */
const AbsenceCard = ({ absence, isSaveConfirmation }) => {
  const { t } = useTranslation('absence');
  const summary = useAbsenceSummary(absence);
  const { status, confirmedDeviceCount, deviceCount } = absence;
  const isInProgress = status !== 'scheduled' && confirmedDeviceCount < deviceCount;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(summary.title);
  }, [summary.title]);

  return (
    <Card style={[styles.card, summary.isProblem && styles.problemCard]}>
      <StatusHeading {...summary} overline={isSaveConfirmation && t('saved')} />
      {isInProgress && (
        <View style={styles.track}>
          <View
            style={[styles.fill, { width: `${(100 * confirmedDeviceCount) / deviceCount}%` }]}
          />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  problemCard: { backgroundColor: colors.errorSurface },
  track: { backgroundColor: colors.border, borderRadius: 3, overflow: 'hidden' },
  fill: { backgroundColor: colors.accent, height: 6 },
});

export default AbsenceCard;
