import { AIR_QUALITY_BANDS, MAX_AIR_QUALITY_INDEX } from '@inglenook/domain/airQuality';
import { StyleSheet, View } from 'react-native';
import { getBandColor } from '../../helpers/airBands';
import { colors, opacities, spacing } from '../../theme';
import AppText from '../AppText';

function formatBandRange({ minIndex, maxIndex }) {
  return maxIndex === MAX_AIR_QUALITY_INDEX ? `${minIndex}+` : `${minIndex}–${maxIndex}`;
}

const BandScale = ({ activeBandId }) => (
  <View aria-hidden style={styles.scale}>
    {AIR_QUALITY_BANDS.map((band) => {
      const isActive = band.id === activeBandId;
      return (
        <View key={band.id} style={styles.band}>
          <View
            style={[
              styles.bar,
              { backgroundColor: getBandColor(band.id) },
              !isActive && styles.inactiveBar,
            ]}
          />
          <AppText
            variant="small"
            color={isActive ? colors.text : colors.textSecondary}
            align="center"
            maxFontSizeMultiplier={1}
          >
            {formatBandRange(band)}
          </AppText>
        </View>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: spacing.xs },
  band: { flex: 1, gap: spacing.xs },
  bar: { borderRadius: 4, height: 8 },
  inactiveBar: { opacity: opacities.disabled },
});

export default BandScale;
