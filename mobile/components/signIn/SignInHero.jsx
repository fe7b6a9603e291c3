import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fonts, sizes, spacing } from '../../theme';
import AppText from '../AppText';
import DuskPicture from '../DuskPicture';

const HOUSE_AND_GROUND_HEIGHT = 176;
const FORM_OVERLAP = 48;

/** Fills the height that the form leaves, so it shrinks when the keyboard opens. */
const SignInHero = () => {
  const { t } = useTranslation('signIn');
  const { width } = useWindowDimensions();

  return (
    <View style={[styles.hero, { width }]}>
      <View style={StyleSheet.absoluteFill}>
        <DuskPicture height="100%" />
      </View>
      <View style={styles.titles}>
        <AppText role="heading" maxFontSizeMultiplier={1.2} style={styles.appName}>
          {t('appName')}
        </AppText>
        <AppText style={styles.tagline}>{t('tagline')}</AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    alignSelf: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    marginBottom: -FORM_OVERLAP,
    paddingBottom: HOUSE_AND_GROUND_HEIGHT,
  },
  titles: { maxWidth: sizes.readableWidth, padding: spacing.lg, width: '100%' },
  appName: { fontFamily: fonts.semiBold, fontSize: 40, lineHeight: 52 },
  tagline: { fontSize: 17, lineHeight: 24 },
});

export default SignInHero;
