import { MAX_ROOM_NAME_LENGTH } from '@inglenook/domain/limits';
import { roomNameSchema } from '@inglenook/domain/requestSchemas';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useDevices } from '../../hooks/useDevices';
import { useEditForm } from '../../hooks/useEditForm';
import { useAddRoom, useRooms, useSaveRoom } from '../../hooks/useRooms';
import { contentStyle, spacing } from '../../theme';
import BackHeader from '../BackHeader';
import FormField from '../FormField';
import Hint from '../Hint';
import ListGroupItem from '../ListGroupItem';
import SaveFooter from '../SaveFooter';
import Screen from '../Screen';
import SectionTitle from '../SectionTitle';
import DeleteRoomButton from './DeleteRoomButton';
import DeviceChoiceRow from './DeviceChoiceRow';
import RoomOrderField from './RoomOrderField';

const roomFormSchema = z.looseObject({ name: roomNameSchema });

/** The room's own devices first, then the unassigned ones, then those of other rooms. */
function sortDevices(devices, roomId) {
  const getRank = (device) => {
    if (device.roomId === roomId) return 0;
    return device.roomId === null ? 1 : 2;
  };
  return [...devices].sort((a, b) => getRank(a) - getRank(b));
}

/** Edits `room`, or creates one when it is null. */
const RoomForm = ({ room }) => {
  const { t } = useTranslation('rooms');
  const rooms = useRooms();
  const devices = sortDevices(useDevices(), room?.id);
  const { mutateAsync: addRoom, data: addedRoom } = useAddRoom();
  const { mutateAsync: saveRoom } = useSaveRoom();
  // After a partial failure the room exists, and a second attempt must not add it again.
  const existingRoom = room ?? addedRoom;
  const otherRooms = rooms.filter(({ id }) => id !== existingRoom?.id);

  const { control, footerProps } = useEditForm({
    schema: roomFormSchema,
    defaultValues: {
      name: room?.name ?? '',
      order: room ? rooms.indexOf(room) : rooms.length,
      deviceIds: devices.filter(({ roomId }) => roomId === room?.id).map(({ id }) => id),
    },
    saveValues: async (values) => {
      const { id } = existingRoom ?? (await addRoom(values.name));
      await saveRoom({ roomId: id, ...values });
    },
  });

  return (
    <Screen
      isScrollable={false}
      header={
        <BackHeader
          title={t(room ? 'editRoom' : 'newRoom')}
          action={room && <DeleteRoomButton room={room} />}
        />
      }
      footer={<SaveFooter {...footerProps} errorContext="room" />}
    >
      <FlatList
        data={devices}
        renderItem={({ item: device, index }) => (
          <ListGroupItem index={index} count={devices.length}>
            <DeviceChoiceRow control={control} device={device} />
          </ListGroupItem>
        )}
        ListHeaderComponent={
          <View style={styles.fields}>
            <FormField
              control={control}
              name="name"
              label={t('name')}
              errorText={t('nameError', { max: MAX_ROOM_NAME_LENGTH })}
              autoFocus={!room}
              enterKeyHint="done"
            />
            {otherRooms.length > 0 && <RoomOrderField control={control} otherRooms={otherRooms} />}
            <View>
              <SectionTitle>{t('devices')}</SectionTitle>
              <Hint>{t(devices.length > 0 ? 'devicesHint' : 'noSiteDevices')}</Hint>
            </View>
          </View>
        }
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.md, marginBottom: spacing.md },
});

export default RoomForm;
