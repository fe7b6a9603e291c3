import { StyleSheet } from 'react-native';
import { colors, fonts, radii, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A pending tile is outlined, never filled: only a confirmed choice looks selected. */
const OptionTile = ({ label, icon, isSelected, isPending, isDisabled, isLarge, onPress }) => {
  const color = isSelected ? colors.onAccent : colors.text;

  return (
    <Touchable
      role="radio"
      // Without a label, Android replaces the tile's name with "busy" and never restores it.
      aria-label={label}
      aria-checked={isSelected}
      aria-busy={isPending}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile, isPending && styles.pendingTile]}
    >
      <Icon name={icon} size={isLarge ? 28 : 24} color={color} />
      <AppText
        variant={isLarge ? 'body' : 'small'}
        color={color}
        align="center"
        style={isSelected && styles.selectedLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.transparent,
    borderRadius: radii.tile,
    borderWidth: 1.5,
    flex: 1,
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  selectedTile: { backgroundColor: colors.accent },
  pendingTile: { borderColor: colors.accent, borderStyle: 'dashed' },
  selectedLabel: { fontFamily: fonts.bold },
});

export default OptionTile;
