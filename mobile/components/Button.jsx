import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: colors.onAccent,
  secondary: colors.text,
  danger: colors.error,
  plain: colors.accent,
};

const Button = ({ label, onPress, variant = 'primary', icon, isDisabled, isLoading = false }) => {
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      {isLoading && <ActivityIndicator color={color} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="heading" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.button,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { borderColor: colors.border, borderWidth: 1 },
  danger: { borderColor: colors.border, borderWidth: 1 },
  plain: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  label: { flexShrink: 1, fontSize: 16, minWidth: 0 },
});

export default Button;
