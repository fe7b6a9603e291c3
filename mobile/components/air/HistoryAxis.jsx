import { useFormatters } from '../../hooks/useFormatters';
import { useSite } from '../../hooks/useSite';
import TimeAxis from '../charts/TimeAxis';
import WeekdayAxis from './WeekdayAxis';

const HistoryAxis = ({ history: { range, startMs, endMs } }) => {
  const { formatDate } = useFormatters();
  const { timezone } = useSite();

  if (range === 'week') return <WeekdayAxis startMs={startMs} endMs={endMs} timezone={timezone} />;

  return (
    <TimeAxis
      startMs={startMs}
      endMs={endMs}
      formatTick={(timeMs) => formatDate(timeMs, 'time', timezone)}
    />
  );
};

export default HistoryAxis;
