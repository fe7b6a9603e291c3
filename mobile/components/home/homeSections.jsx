import { StyleSheet } from 'react-native';
import { buildGridRows } from '../../helpers/homeGrid';
import { spacing } from '../../theme';
import DeviceRow from '../device/DeviceRow';
import RoomSuggestion from '../device/RoomSuggestion';
import ListGroupItem from '../ListGroupItem';
import SectionTitle from '../SectionTitle';
import AddRoomPrompt from './AddRoomPrompt';
import GridRow from './GridRow';

/** @returns {object} The HomeList section of room cards and gauges. */
export function buildGridSection({ rooms, devices, columnCount }) {
  return {
    key: 'grid',
    data: buildGridRows({ rooms, devices, columnCount }),
    renderItem: ({ item }) => <GridRow cells={item.cells} columnCount={columnCount} />,
    footer: rooms.length > 0 && <AddRoomPrompt />,
  };
}

/** @returns {object} The HomeList section of the devices that are in no room. */
export function buildUnassignedSection({ devices, title }) {
  const unassignedDevices = devices.filter((device) => device.roomId === null);

  return {
    key: 'unassigned',
    data: unassignedDevices,
    header: unassignedDevices.length > 0 && (
      <SectionTitle style={styles.title}>{title}</SectionTitle>
    ),
    renderItem: ({ item: device, index }) => (
      <ListGroupItem index={index} count={unassignedDevices.length}>
        <DeviceRow device={device} />
        <RoomSuggestion device={device} />
      </ListGroupItem>
    ),
  };
}

const styles = StyleSheet.create({
  title: { marginBottom: spacing.md },
});
