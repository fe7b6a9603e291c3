import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const TONES = {
  accent: { color: colors.accent, backgroundColor: colors.accentSurface },
  error: { color: colors.error, backgroundColor: colors.errorSurface },
  neutral: { color: colors.text, backgroundColor: colors.control },
};

const Banner = ({ tone = 'accent', icon = 'alert-circle-outline', title, message, onPress }) => {
  const { color, backgroundColor } = TONES[tone];

  const content = (
    <View style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} size={22} color={color} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <AppText variant="label" color={color}>
            {title}
          </AppText>
        )}
        {Boolean(message) && <AppText variant="caption">{message}</AppText>}
      </View>
      {onPress && <Icon name="chevron-right" size={20} color={color} />}
    </View>
  );

  if (onPress) return <Touchable onPress={onPress}>{content}</Touchable>;

  return (
    <View accessible role={tone === 'error' ? 'alert' : 'status'} aria-live="polite">
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: radii.tile,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});

export default Banner;
