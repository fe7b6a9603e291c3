import { getSharePct } from '@inglenook/domain/consumption';
import { useTranslation } from 'react-i18next';
import { assignRoomColors } from '../../helpers/consumptionChart';
import { useFormatters } from '../../hooks/useFormatters';
import { useRooms } from '../../hooks/useRooms';
import Hint from '../Hint';
import ConsumptionChart from './ConsumptionChart';
import ConsumptionList from './ConsumptionList';
import ConsumptionRow from './ConsumptionRow';
import ConsumptionTotal from './ConsumptionTotal';

const ROOM_WITHOUT_SAMPLES = { kWh: 0, sharePct: 0, devices: [] };

/** One room's part of the site's `report`. A null `roomId` is Unassigned. */
const RoomReport = ({ report, roomId, period }) => {
  const { t } = useTranslation('consumption');
  const { formatPercent } = useFormatters();
  const roomColors = assignRoomColors(report.rooms, useRooms());

  const isThisRoom = (entry) => entry.roomId === roomId;
  const room = report.rooms.find(isThisRoom) ?? ROOM_WITHOUT_SAMPLES;
  const buckets = report.buckets.map(({ startDate, rooms }) => ({
    startDate,
    rooms: rooms.filter(isThisRoom),
  }));

  return (
    <ConsumptionList
      rows={room.devices}
      getRowKey={({ deviceId }) => deviceId}
      renderRow={({ name, kWh }) => (
        <ConsumptionRow name={name} kWh={kWh} sharePct={getSharePct(kWh, room.kWh)} />
      )}
      unmeteredDevices={report.unmeteredDevices.filter(isThisRoom)}
    >
      <ConsumptionTotal kWh={room.kWh}>
        <Hint align="right">{t('shareOfTotal', { percent: formatPercent(room.sharePct, 1) })}</Hint>
      </ConsumptionTotal>
      <ConsumptionChart period={period} buckets={buckets} roomColors={roomColors} />
    </ConsumptionList>
  );
};

export default RoomReport;
