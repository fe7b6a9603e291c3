import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsProAccount } from '../../hooks/useAccount';
import { useSite, useSites } from '../../hooks/useSite';
import { sizes, spacing } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

const MAX_TITLE_LENGTH = 16;
const MAX_HEADLINE_LENGTH = 28;

function getTextVariant(name) {
  if (name.length <= MAX_TITLE_LENGTH) return 'title';
  return name.length <= MAX_HEADLINE_LENGTH ? 'headline' : 'heading';
}

/** The selected site's name. It is the site picker for a pro account, or one with several sites. */
const SiteTitle = () => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isProAccount = useIsProAccount();
  const name = useSite()?.name ?? t('appName');
  const { data: sites = [] } = useSites();
  const hasSitePicker = sites.length > 1 || (isProAccount && sites.length > 0);

  const title = (
    <AppText
      role="heading"
      variant={getTextVariant(name)}
      maxFontSizeMultiplier={1.2}
      style={styles.title}
    >
      {name}
    </AppText>
  );

  if (!hasSitePicker) return title;

  return (
    <Touchable
      aria-label={t('changeSite', { name })}
      onPress={() => navigation.navigate('Sites')}
      style={styles.picker}
    >
      {title}
      <Icon name="chevron-down" size={28} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  picker: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  title: { flexShrink: 1, minWidth: 0 },
});

export default SiteTitle;
