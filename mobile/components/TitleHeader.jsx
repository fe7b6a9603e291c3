import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import AppText from './AppText';

/** The header of a screen that the bottom bar opens. */
const TitleHeader = ({ title, subtitle, action }) => (
  <View style={styles.header}>
    <View style={styles.titles}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.2}>
        {title}
      </AppText>
      {Boolean(subtitle) && <AppText color={colors.textSecondary}>{subtitle}</AppText>}
    </View>
    {action}
  </View>
);

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', paddingVertical: spacing.md },
  titles: { flex: 1 },
});

export default TitleHeader;
