import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getReadingColor } from '../../helpers/availability';
import { useFormatters } from '../../hooks/useFormatters';
import { useRoomSummary } from '../../hooks/useRoomSummary';
import { colors, spacing, typography } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import AvailabilityNote from '../device/AvailabilityNote';
import ModeLabel from '../device/ModeLabel';
import Divider from '../Divider';
import Hint from '../Hint';
import IconLabel from '../IconLabel';
import LiveDots from './LiveDots';

/** `isNarrow` reserves two lines for the footer, so that the readings of adjacent cards align. */
const RoomCard = ({ roomId, title, isNarrow, onPress, style }) => {
  const { t } = useTranslation('rooms');
  const { formatDegrees, formatSetpoint } = useFormatters();
  const {
    tempC,
    minSetpointC,
    maxSetpointC,
    mode,
    hasFrostRisk,
    availability,
    deviceAvailabilities,
    ts,
  } = useRoomSummary(roomId);

  const hasDevices = deviceAvailabilities.length > 0;
  const hasSetpoint = minSetpointC !== null;
  const setpointText =
    minSetpointC === maxSetpointC
      ? formatSetpoint(minSetpointC)
      : `${formatSetpoint(minSetpointC)}–${formatSetpoint(maxSetpointC)}`;

  return (
    <Card onPress={onPress} style={[styles.card, hasFrostRisk && styles.frostRiskCard, style]}>
      <View style={styles.header}>
        <AppText variant="label" style={styles.title}>
          {title}
        </AppText>
        {hasDevices && <LiveDots availabilities={deviceAvailabilities} />}
      </View>
      {hasFrostRisk && (
        <IconLabel icon="snowflake-alert" text={t('frostRisk')} color={colors.error} />
      )}
      {availability !== 'live' && <AvailabilityNote availability={availability} ts={ts} />}
      <AppText variant="value" color={getReadingColor(availability)}>
        {formatDegrees(tempC)}
      </AppText>
      <Divider />
      <View style={[styles.footer, isNarrow && styles.stackedFooter]}>
        {mode && <ModeLabel mode={mode} availability={availability} />}
        {hasSetpoint && <Hint>{t('devices:readings.setpointC', { value: setpointText })}</Hint>}
        {!mode && !hasSetpoint && <Hint>{t(hasDevices ? 'noSetpoint' : 'noDevices')}</Hint>}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 6 },
  frostRiskCard: { backgroundColor: colors.errorSurface },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    flexWrap: 'wrap',
    gap: spacing.xs,
    justifyContent: 'space-between',
  },
  title: { maxWidth: '100%' },
  footer: {
    columnGap: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
  },
  stackedFooter: {
    flexDirection: 'column',
    flexWrap: 'nowrap',
    minHeight: spacing.xs + 2 * typography.caption.lineHeight,
  },
});

export default RoomCard;
