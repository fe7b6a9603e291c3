import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import BackHeader from './BackHeader';
import TextField from './TextField';

/** A BackHeader above a search field. Props that are not listed go to the TextField. */
const SearchHeader = ({ title, subtitle, action, label, ...fieldProps }) => (
  <View style={styles.header}>
    <BackHeader title={title} subtitle={subtitle} action={action} />
    <TextField
      label={label}
      placeholder={label}
      isLabelHidden
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="search"
      {...fieldProps}
    />
  </View>
);

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});

export default SearchHeader;
