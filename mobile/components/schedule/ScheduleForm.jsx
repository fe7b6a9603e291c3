import { scheduleSchema, TEMPLATE_TRANSITIONS } from '@inglenook/domain/schedules';
import { useTranslation } from 'react-i18next';
import { useUnreachableBridgeIds } from '../../hooks/useBridges';
import { useIsOnline } from '../../hooks/useConnection';
import { useEditForm } from '../../hooks/useEditForm';
import { useRoomSchedule, useSaveSchedule } from '../../hooks/useSchedules';
import { useSite } from '../../hooks/useSite';
import BackHeader from '../BackHeader';
import Banner from '../Banner';
import FormSwitchRow from '../FormSwitchRow';
import Hint from '../Hint';
import ListGroup from '../ListGroup';
import SaveFooter from '../SaveFooter';
import Screen from '../Screen';
import SectionTitle from '../SectionTitle';
import TimeZoneNote from '../TimeZoneNote';
import CopyToRoomsRow from './CopyToRoomsRow';
import SchedulePauseRow from './SchedulePauseRow';
import UnsupportedModeNotes from './UnsupportedModeNotes';
import WeekEditor from './WeekEditor';

const ScheduleForm = ({ room }) => {
  const { t } = useTranslation('schedule');
  const { isSchedulePaused } = useSite();
  const savedSchedule = useRoomSchedule(room.id);
  const isOnline = useIsOnline();
  const hasUnreachableBridge = useUnreachableBridgeIds().length > 0;
  const { mutateAsync: saveSchedule } = useSaveSchedule();

  const { control, footerProps } = useEditForm({
    schema: scheduleSchema.loose(),
    defaultValues: {
      enabled: savedSchedule?.enabled ?? true,
      isEarlyStartEnabled: savedSchedule?.isEarlyStartEnabled ?? false,
      transitions: savedSchedule?.transitions ?? TEMPLATE_TRANSITIONS,
      otherRoomIds: [],
    },
    saveValues: ({ otherRoomIds, ...schedule }) =>
      saveSchedule({ roomIds: [room.id, ...otherRoomIds], schedule }),
  });
  const fieldProps = { control, isDisabled: !isOnline };

  return (
    <Screen
      header={<BackHeader title={t('title')} subtitle={room.name} />}
      footer={<SaveFooter {...footerProps} />}
    >
      {isOnline && hasUnreachableBridge && (
        <Banner icon="router-wireless-off" message={t('bridgeUnreachable')} />
      )}
      {isSchedulePaused && (
        <Banner
          icon="pause-circle-outline"
          title={t('statuses.paused')}
          message={t('pause.notice')}
        />
      )}
      <Hint>{t(savedSchedule ? 'editHint' : 'templateHint')}</Hint>
      <WeekEditor {...fieldProps} />
      <UnsupportedModeNotes control={control} roomId={room.id} />
      <TimeZoneNote />
      <ListGroup>
        <FormSwitchRow
          {...fieldProps}
          name="enabled"
          icon="calendar-check-outline"
          title={t('enabled.title')}
          subtitle={t('enabled.hint')}
        />
        <FormSwitchRow
          {...fieldProps}
          name="isEarlyStartEnabled"
          icon="clock-fast"
          title={t('earlyStart.title')}
          subtitle={t('earlyStart.hint')}
        />
      </ListGroup>
      <CopyToRoomsRow {...fieldProps} roomId={room.id} />
      <SectionTitle>{t('allRooms')}</SectionTitle>
      <ListGroup>
        <SchedulePauseRow />
      </ListGroup>
    </Screen>
  );
};

export default ScheduleForm;
