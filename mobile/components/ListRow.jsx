import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import AppText from './AppText';
import Hint from './Hint';
import Icon from './Icon';
import Touchable from './Touchable';

// A longer value would wrap into a narrow column beside the title, so it goes under the title.
const MAX_INLINE_VALUE_LENGTH = 28;

/** With `onPress` the row is a button and ends in a chevron. `children` go under the subtitle. */
const ListRow = ({
  title,
  subtitle,
  subtitleColor = colors.textSecondary,
  value,
  icon,
  iconColor = colors.accent,
  leading,
  trailing,
  onPress,
  isDanger = false,
  isDisabled,
  children,
}) => {
  const isValueLong = value?.length > MAX_INLINE_VALUE_LENGTH;

  const content = (
    <View style={styles.row}>
      {leading}
      {icon && <Icon name={icon} color={isDanger ? colors.error : iconColor} />}
      <View style={styles.titles}>
        <AppText color={isDanger ? colors.error : colors.text}>{title}</AppText>
        {isValueLong && <Hint>{value}</Hint>}
        {Boolean(subtitle) && <Hint color={subtitleColor}>{subtitle}</Hint>}
        {children}
      </View>
      {Boolean(value) && !isValueLong && (
        <Hint align="right" style={styles.value}>
          {value}
        </Hint>
      )}
      {trailing}
      {onPress && <Icon name="chevron-right" size={20} color={colors.textSecondary} />}
    </View>
  );

  if (!onPress) return content;

  return (
    <Touchable isDisabled={isDisabled} onPress={onPress}>
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 54,
    paddingVertical: 10,
  },
  titles: { flex: 1, minWidth: '25%' },
  value: { flexShrink: 1, maxWidth: '50%' },
});

export default ListRow;
