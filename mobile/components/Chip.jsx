import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import Touchable from './Touchable';

/** A raised button that shows a value and opens the control that changes it. */
const Chip = ({ label, onPress, isDisabled, style, children }) => (
  <Touchable
    aria-label={label}
    isDisabled={isDisabled}
    onPress={onPress}
    style={[styles.chip, style]}
  >
    {children}
  </Touchable>
);

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    backgroundColor: colors.control,
    borderRadius: radii.tile,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
});

export default Chip;
