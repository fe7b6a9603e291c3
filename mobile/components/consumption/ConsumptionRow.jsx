import { StyleSheet, View } from 'react-native';
import { useEnergyFormatters } from '../../hooks/useEnergyFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { sizes, spacing } from '../../theme';
import AppText from '../AppText';
import Hint from '../Hint';
import StatusDot from '../StatusDot';

/** One room or device. With large text, the figures wrap below the name. */
const ConsumptionRow = ({ name, kWh, sharePct, color }) => {
  const { formatPercent } = useFormatters();
  const { formatEnergy } = useEnergyFormatters();

  return (
    <View style={styles.row}>
      {color && <StatusDot color={color} />}
      <AppText style={styles.name}>{name}</AppText>
      <View style={styles.figures}>
        <AppText variant="label">{formatEnergy(kWh)}</AppText>
        <Hint align="right" style={styles.share}>
          {formatPercent(sharePct, 1)}
        </Hint>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  name: { flexBasis: 84, flexGrow: 1, minWidth: 0 },
  figures: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, marginLeft: 'auto' },
  share: { minWidth: 48 },
});

export default ConsumptionRow;
