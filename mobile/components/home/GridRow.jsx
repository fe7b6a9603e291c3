import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import IndoorAirCard from '../air/IndoorAirCard';
import HotWaterCard from '../device/HotWaterCard';
import RoomCard from '../rooms/RoomCard';

const GridRow = ({ cells, columnCount }) => {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {cells.map(({ id, type, room, device, title }) => (
        <View key={id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          {type === 'room' && (
            <RoomCard
              roomId={id}
              title={room.name}
              isNarrow={width < sizes.narrowWidth}
              onPress={() => navigation.navigate('Room', { roomId: id })}
              style={styles.card}
            />
          )}
          {type === 'hotWater' && (
            <HotWaterCard
              device={device}
              title={title}
              onPress={() => navigation.navigate('Device', { deviceId: id })}
              style={styles.card}
            />
          )}
          {type === 'indoorAir' && <IndoorAirCard />}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginBottom: spacing.md, marginHorizontal: -spacing.md / 2 },
  cell: { flexDirection: 'row', paddingHorizontal: spacing.md / 2 },
  card: { flex: 1 },
});

export default GridRow;
