import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import AppText from '../AppText';

/** `position` runs from 0 at the left to 1 at the right; the spacers keep the text in bounds. */
const BarTooltip = ({ text, position }) => (
  <View style={styles.track}>
    <View style={{ flexGrow: position }} />
    <View style={styles.tooltip}>
      <AppText variant="small" maxFontSizeMultiplier={1.2}>
        {text}
      </AppText>
    </View>
    <View style={{ flexGrow: 1 - position }} />
  </View>
);

const styles = StyleSheet.create({
  track: { flexDirection: 'row' },
  tooltip: {
    backgroundColor: colors.control,
    borderRadius: radii.tile,
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});

export default BarTooltip;
