import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import Touchable from './Touchable';

/** With `onPress` the card is one button, named by its text. */
const Card = ({ onPress, style, children }) => {
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;

  return (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, borderRadius: radii.card, padding: spacing.lg },
});

export default Card;
