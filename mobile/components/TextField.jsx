import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../theme';
import AppText from './AppText';
import Hint from './Hint';
import Icon from './Icon';
import InlineError from './InlineError';

/** `error` replaces `hint`. Props that are not listed go to the TextInput. */
const TextField = ({ label, isLabelHidden, icon, hint, error, onBlur, style, ...inputProps }) => {
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = (event) => {
    setIsFocused(false);
    onBlur?.(event);
  };

  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
        {icon && <Icon name={icon} color={colors.textSecondary} />}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, style]}
          {...inputProps}
        />
      </View>
      {Boolean(error) && <InlineError message={error} />}
      {!error && Boolean(hint) && <Hint>{hint}</Hint>}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.tile,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.error },
  input: {
    ...typography.input,
    color: colors.text,
    flex: 1,
    minHeight: sizes.control,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: 0,
  },
});

export default TextField;
