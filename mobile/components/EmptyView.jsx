import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import AppText from './AppText';
import Button from './Button';
import IconBadge from './IconBadge';

const EmptyView = ({
  icon,
  iconColor = colors.accent,
  title,
  message,
  actionLabel,
  onAction,
  isActionDisabled,
}) => (
  <View style={styles.view}>
    <IconBadge icon={icon} color={iconColor} />
    {Boolean(title) && (
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
    )}
    {Boolean(message) && (
      <AppText color={colors.textSecondary} align="center" style={styles.message}>
        {message}
      </AppText>
    )}
    {onAction && (
      <View style={styles.action}>
        <Button label={actionLabel} onPress={() => onAction()} isDisabled={isActionDisabled} />
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  view: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    padding: spacing.lg,
  },
  message: { maxWidth: 340 },
  action: { marginTop: spacing.md, minWidth: 220 },
});

export default EmptyView;
