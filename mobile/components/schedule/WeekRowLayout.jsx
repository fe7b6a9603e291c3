import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';

/** The columns of the week, which keep the hour axis and the bars aligned. */
const WeekRowLayout = ({ label, icon, color = colors.text, children }) => (
  <View style={styles.row}>
    <AppText variant="label" color={color} maxFontSizeMultiplier={1.15} style={styles.label}>
      {label}
    </AppText>
    <View style={styles.content}>{children}</View>
    <View style={styles.icon}>
      {icon && <Icon name={icon} size={20} color={colors.textSecondary} />}
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  label: { width: 44 },
  content: { flex: 1 },
  icon: { alignItems: 'flex-end', width: 24 },
});

export default WeekRowLayout;
