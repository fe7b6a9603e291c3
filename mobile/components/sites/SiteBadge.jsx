import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import AppText from '../AppText';

const SiteBadge = ({ label, isAccented = false }) => (
  <View style={[styles.badge, isAccented && styles.accented]}>
    <AppText variant="small" color={isAccented ? colors.accent : colors.text} align="center">
      {label}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    backgroundColor: colors.control,
    borderRadius: radii.tile,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
  accented: { backgroundColor: colors.accentSurface },
});

export default SiteBadge;
