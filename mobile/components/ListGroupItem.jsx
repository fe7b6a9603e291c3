import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import Divider from './Divider';

/** Row `index` of a card of `count` rows. A virtualised list uses it instead of ListGroup. */
const ListGroupItem = ({ index, count, children }) => (
  <View style={[styles.item, index === 0 && styles.first, index === count - 1 && styles.last]}>
    {index > 0 && <Divider />}
    {children}
  </View>
);

const styles = StyleSheet.create({
  item: { backgroundColor: colors.surface, paddingHorizontal: spacing.lg },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});

export default ListGroupItem;
