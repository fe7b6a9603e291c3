import { StyleSheet, View } from 'react-native';
import { useAirReading } from '../../hooks/useIndoorAir';
import { useRoom } from '../../hooks/useRooms';
import { colors, radii, sizes, spacing } from '../../theme';
import AppText from '../AppText';
import Hint from '../Hint';
import StatusDot from '../StatusDot';
import Touchable from '../Touchable';

const AirSensorChip = ({ sensor, isSelected, onPress }) => {
  const room = useRoom(sensor.roomId);
  const { color, word } = useAirReading(sensor);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <StatusDot color={color} isHollow={!sensor.online} />
      <View>
        <AppText variant="label">{room?.name ?? sensor.name}</AppText>
        <Hint>{word}</Hint>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.surface,
    borderRadius: radii.tile,
    borderWidth: 1.5,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  selectedChip: { backgroundColor: colors.accentSurface, borderColor: colors.accent },
});

export default AirSensorChip;
