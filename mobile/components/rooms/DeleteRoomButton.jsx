import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useConnection';
import { useDialogs } from '../../hooks/useDialogs';
import { useDeleteRoom } from '../../hooks/useRooms';
import { colors } from '../../theme';
import IconButton from '../IconButton';

const DeleteRoomButton = ({ room }) => {
  const { t } = useTranslation('rooms');
  const { requestConfirmation, showError } = useDialogs();
  const { mutate: deleteRoom, isPending } = useDeleteRoom();
  const isOnline = useIsOnline();

  const handlePress = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title', { name: room.name }),
      message: t('delete.message'),
      confirmLabel: t('delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteRoom(room.id, { onError: showError });
  };

  return (
    <IconButton
      icon="trash-can-outline"
      color={colors.error}
      label={t('delete.label')}
      isDisabled={!isOnline || isPending}
      onPress={handlePress}
    />
  );
};

export default DeleteRoomButton;
