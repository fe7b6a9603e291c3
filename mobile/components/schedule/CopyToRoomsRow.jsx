import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatNames } from '../../helpers/nameFormat';
import { useDialogs } from '../../hooks/useDialogs';
import { useRooms } from '../../hooks/useRooms';
import { useSchedulableDevices, useSchedules } from '../../hooks/useSchedules';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import ChecklistSheet from './ChecklistSheet';

/** The form's `otherRoomIds`: the rooms that Save gives the same schedule. */
const CopyToRoomsRow = ({ control, roomId, isDisabled }) => {
  const { t } = useTranslation('schedule');
  const { requestConfirmation } = useDialogs();
  const { field } = useController({ control, name: 'otherRoomIds' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const scheduledRoomIds = useSchedules().map((schedule) => schedule.roomId);
  const heatedRoomIds = useSchedulableDevices().map((device) => device.roomId);
  const rooms = useRooms().filter(({ id }) => id !== roomId && heatedRoomIds.includes(id));

  if (rooms.length === 0) return null;

  const formatRoomNames = (roomIds) => formatNames(rooms.filter(({ id }) => roomIds.includes(id)));

  const confirmReplacement = (roomIds) =>
    requestConfirmation({
      title: t('copyRooms.replaceTitle', { count: roomIds.length }),
      message: t('copyRooms.replaceMessage', { names: formatRoomNames(roomIds) }),
      confirmLabel: t('copyRooms.replace'),
      isDestructive: true,
    });

  const handleConfirm = async (roomIds) => {
    const replacedRoomIds = roomIds.filter((id) => scheduledRoomIds.includes(id));
    if (replacedRoomIds.length > 0 && !(await confirmReplacement(replacedRoomIds))) return;
    setIsSheetOpen(false);
    field.onChange(roomIds);
  };

  return (
    <>
      <ListGroup>
        <ListRow
          icon="content-copy"
          title={t('copyRooms.title')}
          subtitle={
            field.value.length > 0 &&
            t('copyRooms.selection', { names: formatRoomNames(field.value) })
          }
          isDisabled={isDisabled}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <ChecklistSheet
          title={t('copyRooms.title')}
          options={rooms.map(({ id, name }) => ({
            value: id,
            title: name,
            subtitle: scheduledRoomIds.includes(id) && t('copyRooms.hasSchedule'),
          }))}
          initialValues={field.value}
          confirmLabel={t('ui:done')}
          onConfirm={handleConfirm}
          onCancel={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default CopyToRoomsRow;
