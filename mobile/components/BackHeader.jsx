import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';
import Hint from './Hint';
import IconButton from './IconButton';

// The header does not scroll, so a longer title gets smaller text, which leaves room for the page.
const MAX_HEADING_LENGTH = 30;

/** The header of a screen that is pushed on the stack. */
const BackHeader = ({ title, subtitle, action }) => {
  const { t } = useTranslation('ui');
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      {navigation.canGoBack() && (
        <IconButton icon="chevron-left" label={t('back')} onPress={() => navigation.goBack()} />
      )}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={title?.length > MAX_HEADING_LENGTH ? 'label' : 'heading'}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && <Hint maxFontSizeMultiplier={1.4}>{subtitle}</Hint>}
      </View>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    marginHorizontal: -spacing.sm,
    minHeight: 64,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, paddingHorizontal: spacing.sm },
});

export default BackHeader;
