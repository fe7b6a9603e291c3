import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { applyOpacity, colors, radii, sizes, spacing } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';

/** A modal bottom sheet, open while it is mounted. The children scroll above `footer`. */
const Sheet = ({ title, footer, onCancel, children }) => {
  const { t } = useTranslation('ui');
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top + spacing.lg,
    paddingRight: insets.right,
    paddingLeft: insets.left,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onCancel}
    >
      <View style={[styles.backdrop, safeAreaPadding]}>
        <Pressable aria-hidden onPress={onCancel} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onCancel}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('cancel')} onPress={onCancel} />
          </View>
          <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
          {footer}
        </View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'center',
    backgroundColor: applyOpacity(colors.bottomBar, 0.8),
    flex: 1,
    justifyContent: 'flex-end',
  },
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    flexShrink: 1,
    gap: spacing.sm,
    maxWidth: sizes.readableWidth,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    width: '100%',
  },
  header: { alignItems: 'center', flexDirection: 'row', marginRight: -10 },
  title: { flex: 1 },
});

export default Sheet;
