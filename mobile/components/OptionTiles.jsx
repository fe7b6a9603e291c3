import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getColumnCount, splitIntoRows } from '../helpers/grid';
import { sizes, spacing } from '../theme';
import OptionTile from './OptionTile';

const MIN_TILE_WIDTH = 54;

/** A single choice among icon tiles, which wrap into rows of similar length. */
const OptionTiles = ({ label, options, value, pendingValue, onChange, isDisabled }) => {
  const { width, fontScale } = useWindowDimensions();
  // The smaller gap keeps five tiles on one row.
  const gap = width < sizes.narrowWidth ? spacing.xs : spacing.sm;
  const maxColumnCount = getColumnCount({
    width: Math.min(width, sizes.readableWidth) - 2 * spacing.lg,
    minColumnWidth: MIN_TILE_WIDTH * fontScale,
    gap,
  });
  const rowCount = Math.ceil(options.length / maxColumnCount);
  const rows = splitIntoRows(options, Math.ceil(options.length / rowCount));

  return (
    <View role="radiogroup" aria-label={label} style={{ gap }}>
      {rows.map((row) => (
        <View key={row[0].value} style={[styles.row, { gap }]}>
          {row.map((option) => (
            <OptionTile
              key={option.value}
              label={option.label}
              icon={option.icon}
              isSelected={option.value === value}
              isPending={option.value === pendingValue}
              isDisabled={isDisabled}
              isLarge={options.length <= 2}
              onPress={() => onChange(option.value)}
            />
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});

export default OptionTiles;
