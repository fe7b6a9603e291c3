import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import ProgressRing from '../ProgressRing';

const APPEARANCES_BY_PHASE = {
  updating: { icon: 'router-wireless', color: colors.accent },
  failed: { icon: 'router-wireless-off', color: colors.error },
  done: { icon: 'check-bold', color: colors.good },
};

const UpdateProgress = ({ bridge, phase }) => {
  const { t } = useTranslation('pairing', { keyPrefix: 'update' });
  const { formatPercent } = useFormatters();
  const { icon, color } = APPEARANCES_BY_PHASE[phase];
  const isUpdating = phase === 'updating';
  const progressPct = isUpdating ? (bridge.updateProgressPct ?? 0) : 100;

  return (
    <View style={styles.progress}>
      <View aria-hidden={!isUpdating}>
        <ProgressRing progressPct={progressPct} color={color} label={t('progress')}>
          <Icon name={icon} size={isUpdating ? 56 : 80} color={color} />
          {isUpdating && (
            <AppText variant="value" maxFontSizeMultiplier={1.4}>
              {formatPercent(progressPct)}
            </AppText>
          )}
        </ProgressRing>
      </View>
      {/* A collapsed view has no native children, so it would announce nothing. */}
      <View aria-live="polite" collapsable={false} style={styles.texts}>
        <AppText role="heading" variant="headline" align="center">
          {t(`${phase}.title`)}
        </AppText>
        <AppText color={colors.textSecondary} align="center">
          {t(`${phase}.message`, { context: bridge.updateFailureReason ?? undefined })}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { alignItems: 'center', gap: spacing.xl, paddingVertical: spacing.lg },
  texts: { gap: spacing.sm, maxWidth: 320 },
});

export default UpdateProgress;
