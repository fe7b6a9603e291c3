import { StyleSheet, View } from 'react-native';
import { colors } from '../theme';

const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  divider: { backgroundColor: colors.divider, height: 1 },
});

export default Divider;
