import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';

const InlineError = ({ message }) => {
  // iOS has no live regions, so a screen reader would not notice the error otherwise.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" size={18} color={colors.error} />
      <AppText role="alert" variant="caption" color={colors.error} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  message: { flex: 1 },
});

export default InlineError;
