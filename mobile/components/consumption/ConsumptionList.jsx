import { FlatList, StyleSheet } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSiteRefresh } from '../../hooks/useSite';
import { contentStyle, spacing } from '../../theme';
import Card from '../Card';
import ListGroupItem from '../ListGroupItem';
import NoConsumptionView from './NoConsumptionView';
import UnmeteredDevicesNote from './UnmeteredDevicesNote';

/** A card that holds the children, above a table of `rows`; or the empty message without rows. */
const ConsumptionList = ({ rows, getRowKey, renderRow, unmeteredDevices, children }) => {
  const refreshControl = usePullToRefresh(useSiteRefresh());

  return (
    <FlatList
      data={rows}
      keyExtractor={getRowKey}
      renderItem={({ item, index }) => (
        <ListGroupItem index={index} count={rows.length}>
          {renderRow(item)}
        </ListGroupItem>
      )}
      ListHeaderComponent={rows.length > 0 ? <Card style={styles.card}>{children}</Card> : null}
      ListEmptyComponent={NoConsumptionView}
      ListFooterComponent={<UnmeteredDevicesNote devices={unmeteredDevices} />}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
    />
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginBottom: spacing.md },
});

export default ConsumptionList;
