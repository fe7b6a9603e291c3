import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';

/** `isHollow` distinguishes two states by shape as well as by colour. */
const StatusDot = ({ color = colors.good, isHollow = false }) => (
  <View style={[styles.dot, { borderColor: color }, !isHollow && { backgroundColor: color }]} />
);

const styles = StyleSheet.create({
  dot: { borderRadius: 5, borderWidth: 1.5, height: 9, width: 9 },
});

export default StatusDot;
