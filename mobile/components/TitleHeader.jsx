import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';

/** The header of a screen that the bottom bar opens. */
const TitleHeader = ({ title, action }) => (
  <View style={styles.header}>
    <AppText role="heading" variant="title" maxFontSizeMultiplier={1.2} style={styles.title}>
      {title}
    </AppText>
    {action}
  </View>
);

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', paddingVertical: spacing.md },
  title: { flex: 1 },
});

export default TitleHeader;
