import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import BackHeader from '../components/BackHeader';
import DeviceRow from '../components/device/DeviceRow';
import EmptyView from '../components/EmptyView';
import HomeRedirect from '../components/HomeRedirect';
import IconButton from '../components/IconButton';
import ListGroupItem from '../components/ListGroupItem';
import RoomCard from '../components/rooms/RoomCard';
import RoomScheduleRow from '../components/schedule/RoomScheduleRow';
import Screen from '../components/Screen';
import SectionTitle from '../components/SectionTitle';
import { useIsOnline } from '../hooks/useConnection';
import { useRoomDevices } from '../hooks/useDevices';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useRoom } from '../hooks/useRooms';
import { useSiteRefresh } from '../hooks/useSite';
import { colors, contentStyle, spacing } from '../theme';

const RoomScreen = ({ navigation, route }) => {
  const { roomId } = route.params;
  const { t } = useTranslation('rooms');
  const room = useRoom(roomId);
  const devices = useRoomDevices(roomId);
  const isOnline = useIsOnline();
  const refreshControl = usePullToRefresh(useSiteRefresh());

  if (!room) return <HomeRedirect />;

  const openEditor = () => navigation.navigate('RoomEdit', { roomId });
  const editButton = (
    <IconButton
      icon="pencil-outline"
      color={colors.accent}
      label={t('editRoom')}
      isDisabled={!isOnline}
      onPress={openEditor}
    />
  );

  return (
    <Screen isScrollable={false} header={<BackHeader title={room.name} action={editButton} />}>
      <FlatList
        data={devices}
        renderItem={({ item: device, index }) => (
          <ListGroupItem index={index} count={devices.length}>
            <DeviceRow device={device} />
          </ListGroupItem>
        )}
        ListHeaderComponent={
          devices.length > 0 && (
            <View style={styles.summary}>
              <RoomCard roomId={roomId} title={t('temperature')} />
              <RoomScheduleRow roomId={roomId} />
              <SectionTitle>{t('devices')}</SectionTitle>
            </View>
          )
        }
        ListEmptyComponent={
          <EmptyView
            icon="radiator-disabled"
            title={t('empty.title')}
            message={t('empty.message')}
            actionLabel={t('empty.action')}
            isActionDisabled={!isOnline}
            onAction={openEditor}
          />
        }
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.md, marginBottom: spacing.md },
});

export default RoomScreen;
