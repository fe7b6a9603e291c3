import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import Hint from '../Hint';
import Icon from '../Icon';

const StatusHeading = ({ icon, overline, title, message, isProblem = false }) => (
  <View accessible role="status" style={styles.heading}>
    <Icon name={icon} size={32} color={isProblem ? colors.error : colors.accent} />
    <View style={styles.texts}>
      {Boolean(overline) && (
        <AppText variant="small" color={colors.accent}>
          {overline}
        </AppText>
      )}
      <AppText variant="heading">{title}</AppText>
      {Boolean(message) && <Hint>{message}</Hint>}
    </View>
  </View>
);

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg },
  texts: { flex: 1, gap: 2 },
});

export default StatusHeading;
