import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import Touchable from './Touchable';

/** With `onPress` the card is one button, named by `label` or else by its text. */
const Card = ({ onPress, label, style, children }) => {
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;

  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, borderRadius: radii.card, padding: spacing.lg },
});

export default Card;
