import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';

const LoadingView = () => {
  const { t } = useTranslation('ui');

  return (
    <View style={styles.view}>
      <ActivityIndicator
        accessible
        role="progressbar"
        accessibilityLabel={t('loading')}
        size="large"
        color={colors.accent}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  view: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
});

export default LoadingView;
