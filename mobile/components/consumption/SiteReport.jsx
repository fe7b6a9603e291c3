import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { assignRoomColors, getRoomColor } from '../../helpers/consumptionChart';
import { useRooms } from '../../hooks/useRooms';
import { colors, spacing } from '../../theme';
import Hint from '../Hint';
import StatusDot from '../StatusDot';
import Touchable from '../Touchable';
import ConsumptionChart from './ConsumptionChart';
import ConsumptionList from './ConsumptionList';
import ConsumptionRow from './ConsumptionRow';
import ConsumptionTotal from './ConsumptionTotal';
import PeriodComparison from './PeriodComparison';

const SiteReport = ({ report, selection, onRoomPress }) => {
  const { t } = useTranslation('consumption');
  const roomColors = assignRoomColors(report.rooms, useRooms());
  const hasOtherRooms = report.rooms.some(({ roomId }) => roomId && !roomColors.has(roomId));

  const renderRoom = ({ roomId, name, kWh, sharePct }) => (
    <Touchable onPress={() => onRoomPress(roomId)}>
      <ConsumptionRow
        name={roomId ? name : t('unassigned')}
        kWh={kWh}
        sharePct={sharePct}
        color={getRoomColor(roomColors, roomId)}
      />
    </Touchable>
  );

  return (
    <ConsumptionList
      rows={report.rooms}
      getRowKey={({ roomId }) => roomId ?? 'unassigned'}
      renderRow={renderRoom}
      unmeteredDevices={report.unmeteredDevices}
    >
      <ConsumptionTotal kWh={report.totalKWh}>
        <PeriodComparison report={report} selection={selection} />
      </ConsumptionTotal>
      <ConsumptionChart
        period={selection.period}
        buckets={report.buckets}
        roomColors={roomColors}
      />
      {hasOtherRooms && (
        <View style={styles.legend}>
          <StatusDot color={colors.seriesOther} />
          <Hint>{t('otherRooms')}</Hint>
        </View>
      )}
    </ConsumptionList>
  );
};

const styles = StyleSheet.create({
  legend: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
});

export default SiteReport;
