import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

const IconLabel = ({ icon, text, color }) => (
  <View style={styles.label}>
    <Icon name={icon} size={16} color={color} />
    <AppText variant="caption" color={color} style={styles.text}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  label: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  text: { flexShrink: 1 },
});

export default IconLabel;
