import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getReadingColor } from '../../helpers/availability';
import { colors, spacing } from '../../theme';
import StatusDot from '../StatusDot';

/** One dot per device: filled while it is live, and hollow otherwise. */
const LiveDots = ({ availabilities }) => {
  const { t } = useTranslation('rooms');
  const liveCount = availabilities.filter((availability) => availability === 'live').length;

  return (
    <View
      role="img"
      aria-label={t('liveDevices', { liveCount, count: availabilities.length })}
      style={styles.dots}
    >
      {availabilities.map((availability, index) => (
        <StatusDot
          key={index}
          color={getReadingColor(availability, colors.good)}
          isHollow={availability !== 'live'}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, maxWidth: '100%' },
});

export default LiveDots;
