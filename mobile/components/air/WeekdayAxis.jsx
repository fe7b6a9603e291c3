import { DAY_MS } from '@inglenook/domain/durations';
import { StyleSheet, View } from 'react-native';
import moment from '../../helpers/moment';
import { useFormatters } from '../../hooks/useFormatters';
import { typography } from '../../theme';
import AxisLabel from '../charts/AxisLabel';

const LABEL_WIDTH = 40;

function listNoonTimesMs(startMs, endMs, timezone) {
  const firstNoon = moment.tz(startMs, timezone).startOf('day').hour(12);
  const dayCount = Math.ceil((endMs - startMs) / DAY_MS) + 1;
  return Array.from({ length: dayCount }, (_, index) =>
    firstNoon.clone().add(index, 'days').valueOf(),
  ).filter((timeMs) => timeMs >= startMs && timeMs <= endMs);
}

/** Names each day under its noon. */
const WeekdayAxis = ({ startMs, endMs, timezone }) => {
  const { formatDate } = useFormatters();

  return (
    <View aria-hidden style={styles.axis}>
      {listNoonTimesMs(startMs, endMs, timezone).map((timeMs) => (
        <AxisLabel
          key={timeMs}
          style={[styles.label, { left: `${((timeMs - startMs) / (endMs - startMs)) * 100}%` }]}
        >
          {formatDate(timeMs, 'weekday', timezone)}
        </AxisLabel>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  axis: { height: typography.small.lineHeight },
  label: { marginLeft: -LABEL_WIDTH / 2, position: 'absolute', width: LABEL_WIDTH },
});

export default WeekdayAxis;
