import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { colors, contentStyle, sizes, spacing } from '../theme';
import BottomBar from './BottomBar';
import ScreenFooter from './ScreenFooter';

/**
 * The frame of every screen. `header` and `footer` stay in place while the children scroll, and
 * `backdrop` is drawn behind all three. Set `isScrollable` to false when the child is a list.
 */
const Screen = ({
  header,
  footer,
  backdrop,
  onRefresh,
  isScrollable = true,
  hasBottomBar = false,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: hasBottomBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    // The offset lets the keyboard cover the bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {backdrop && <View style={styles.backdrop}>{backdrop}</View>}
      <View style={[styles.safeArea, safeAreaPadding]}>
        {header && <View style={styles.fixedArea}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        <View style={styles.fixedArea}>
          <ScreenFooter>{footer}</ScreenFooter>
        </View>
      </View>
      {hasBottomBar && <BottomBar />}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background, flex: 1 },
  backdrop: { left: 0, pointerEvents: 'none', position: 'absolute', right: 0, top: 0 },
  safeArea: { flex: 1 },
  content: { ...contentStyle, gap: spacing.md },
  fixedArea: {
    alignSelf: 'center',
    maxWidth: sizes.readableWidth,
    paddingHorizontal: spacing.lg,
    width: '100%',
  },
});

export default Screen;
