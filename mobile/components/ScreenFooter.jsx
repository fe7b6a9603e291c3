import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { spacing } from '../theme';
import ConnectionBanner from './ConnectionBanner';

// In a shorter window, such as a phone in landscape, the keyboard and the footer hide the field.
const MIN_HEIGHT_WITH_KEYBOARD = 480;

/** The banner is below the content, so that losing the connection moves nothing under the finger. */
const ScreenFooter = ({ children }) => {
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();

  if (isKeyboardVisible && height < MIN_HEIGHT_WITH_KEYBOARD) return null;
  return (
    <>
      <ConnectionBanner />
      {children && <View style={styles.actions}>{children}</View>}
    </>
  );
};

const styles = StyleSheet.create({
  actions: { gap: spacing.md, paddingVertical: spacing.md },
});

export default ScreenFooter;
