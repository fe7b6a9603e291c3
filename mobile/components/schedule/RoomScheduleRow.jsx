import { DAY_MS } from '@inglenook/domain/durations';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getScheduleStatus } from '../../helpers/scheduleStatus';
import { useAbsence } from '../../hooks/useAbsence';
import { useDeviceStates } from '../../hooks/useDevices';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useRoomSchedule, useSchedulableDevices } from '../../hooks/useSchedules';
import { useSite } from '../../hooks/useSite';
import { colors } from '../../theme';
import Hint from '../Hint';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';

/** Says what a heated room's schedule does next, such as "Eco at 22:30", and opens its editor. */
const RoomScheduleRow = ({ roomId }) => {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const site = useSite();
  const absence = useAbsence();
  const schedule = useRoomSchedule(roomId);
  const devices = useSchedulableDevices().filter((device) => device.roomId === roomId);
  const statesByDeviceId = useDeviceStates(devices);
  const now = new Date(useNow());

  if (devices.length === 0) return null;

  const { status, nextSlot } = getScheduleStatus(schedule, {
    site,
    absence,
    devices,
    statesByDeviceId,
    now,
  });

  const describeSlot = ({ mode, startAt }) =>
    t(startAt - now < DAY_MS ? 'nextSlot' : 'laterSlot', {
      context: mode === 'comfort' && schedule.isEarlyStartEnabled ? 'early' : undefined,
      mode: t(`devices:modes.${mode}`),
      day: formatDate(startAt, 'weekday', site.timezone),
      time: formatDate(startAt, 'time', site.timezone),
    });

  return (
    <ListGroup>
      <ListRow
        icon="calendar-clock"
        title={t('title')}
        subtitle={nextSlot ? describeSlot(nextSlot) : t(`statuses.${status}`)}
        subtitleColor={nextSlot ? colors.accent : colors.textSecondary}
        onPress={() => navigation.navigate('Schedule', { roomId })}
      >
        {nextSlot && <Hint>{t('manualChangeHint')}</Hint>}
      </ListRow>
    </ListGroup>
  );
};

export default RoomScheduleRow;
