import { MAX_READING_GAP_MS } from '@inglenook/domain/indoorAir';
import TimeSeriesChart from '../charts/TimeSeriesChart';

const STROKE_WIDTHS = { day: 2, week: 1.25 };

/** One DeviceState `field` of a `history` from useAirHistory. Other props go to TimeSeriesChart. */
const ReadingChart = ({ history, field, ...chartProps }) => (
  <TimeSeriesChart
    points={history.states.map((state) => ({ timeMs: Date.parse(state.ts), value: state[field] }))}
    startMs={history.startMs}
    endMs={history.endMs}
    maxGapMs={MAX_READING_GAP_MS}
    strokeWidth={STROKE_WIDTHS[history.range]}
    {...chartProps}
  />
);

export default ReadingChart;
