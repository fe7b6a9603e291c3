import { StyleSheet, View } from 'react-native';
import { applyOpacity, radii, spacing } from '../theme';
import Icon from './Icon';

/** A large icon on a tinted disc. */
const IconBadge = ({ icon, color }) => (
  <View style={[styles.badge, { backgroundColor: applyOpacity(color, 0.14) }]}>
    <Icon name={icon} size={32} color={color} />
  </View>
);

const styles = StyleSheet.create({
  badge: { borderRadius: radii.button, marginBottom: spacing.xs, padding: spacing.lg },
});

export default IconBadge;
