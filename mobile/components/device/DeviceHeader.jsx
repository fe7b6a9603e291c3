import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useRoom } from '../../hooks/useRooms';
import BackHeader from '../BackHeader';
import GuideButton from '../guides/GuideButton';

const DeviceHeader = ({ device, state }) => {
  const { t } = useTranslation('devices');
  const { formatAge } = useFormatters();
  const room = useRoom(device.roomId);
  const nowMs = useNow();

  const roomName = room?.name ?? t('noRoom');
  const subtitle = state ? t('subtitle', { roomName, age: formatAge(state.ts, nowMs) }) : roomName;

  return (
    <BackHeader
      title={device.name}
      subtitle={subtitle}
      action={<GuideButton guideId={device.guideId} />}
    />
  );
};

export default DeviceHeader;
