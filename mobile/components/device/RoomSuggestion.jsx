import { useIsMutating } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useConnection';
import { useDialogs } from '../../hooks/useDialogs';
import { useAcceptRoomSuggestion } from '../../hooks/useRooms';
import Button from '../Button';

/** One tap moves an unassigned device to the room that its bridge suggests. */
const RoomSuggestion = ({ device }) => {
  const { t } = useTranslation('devices');
  const { showError } = useDialogs();
  const { mutateAsync: acceptSuggestion, isPending } = useAcceptRoomSuggestion();
  const isOnline = useIsOnline();
  // Two concurrent suggestions of the same new room would create it twice.
  const isAnyMutationPending = useIsMutating() > 0;

  if (device.roomId !== null || !device.suggestedRoomName) return null;

  return (
    <Button
      variant="plain"
      icon="plus-circle-outline"
      label={t('addToRoom', { roomName: device.suggestedRoomName })}
      isLoading={isPending}
      isDisabled={!isOnline || isAnyMutationPending}
      onPress={() => acceptSuggestion(device).catch(showError)}
    />
  );
};

export default RoomSuggestion;
