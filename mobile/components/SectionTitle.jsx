import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';

const SectionTitle = ({ style, children }) => (
  <AppText role="heading" variant="label" style={[styles.title, style]}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
});

export default SectionTitle;
