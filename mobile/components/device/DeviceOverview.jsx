import { hasCapability } from '@inglenook/domain/devices';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getReadingColor } from '../../helpers/availability';
import { KIND_ICONS } from '../../helpers/deviceAppearance';
import { useReadingFormatters } from '../../hooks/useReadingFormatters';
import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import Hint from '../Hint';
import IconBadge from '../IconBadge';

const DESCRIBED_FIELDS = ['mode', 'setpointC', 'fanSpeed'];

/** Takes the dial's place for a device that has no setpoint. */
const DeviceOverview = ({ device, state, availability }) => {
  const { t } = useTranslation('devices');
  const { formatReading, describeReadings } = useReadingFormatters();
  const color = getReadingColor(availability);
  const hasTemperature = hasCapability(device, 'tempC');

  return (
    <View style={styles.overview}>
      <IconBadge
        icon={KIND_ICONS[device.kind]}
        color={getReadingColor(availability, colors.accent)}
      />
      {hasTemperature && (
        <AppText variant="display" color={color} maxFontSizeMultiplier={1.3}>
          {formatReading('tempC', state?.tempC)}
        </AppText>
      )}
      <AppText variant={hasTemperature ? 'body' : 'headline'} color={color} align="center">
        {describeReadings(state, DESCRIBED_FIELDS) || t(`kinds.${device.kind}`)}
      </AppText>
      {device.isPilotWire && <Hint align="center">{t('pilotWireHint')}</Hint>}
    </View>
  );
};

const styles = StyleSheet.create({
  overview: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
});

export default DeviceOverview;
