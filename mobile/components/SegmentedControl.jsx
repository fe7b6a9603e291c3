import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const SegmentedControl = ({ label, options, value, onChange, isDisabled }) => (
  <View role="radiogroup" aria-label={label} style={styles.track}>
    {options.map((option) => {
      const isSelected = option.value === value;
      return (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={isSelected}
          isDisabled={isDisabled}
          onPress={() => onChange(option.value)}
          style={[styles.segment, isSelected && styles.selectedSegment]}
        >
          <AppText
            variant={isSelected ? 'label' : 'body'}
            color={isSelected ? colors.onAccent : colors.text}
            align="center"
          >
            {option.label}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    backgroundColor: colors.surface,
    borderRadius: radii.button,
    flexDirection: 'row',
    padding: spacing.xs,
  },
  segment: {
    borderRadius: radii.button,
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  selectedSegment: { backgroundColor: colors.accent },
});

export default SegmentedControl;
