import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Card from '../Card';
import Hint from '../Hint';

const ChartCard = ({ title, summary, children }) => (
  <Card style={styles.card}>
    <View style={styles.header}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      {Boolean(summary) && <Hint>{summary}</Hint>}
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    alignItems: 'baseline',
    columnGap: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

export default ChartCard;
