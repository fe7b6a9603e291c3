import { MAX_FAN_SPEED } from '@inglenook/domain/devices';
import { DAY_MS } from '@inglenook/domain/durations';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../helpers/errorMessages';
import { useDeviceHistory } from '../../hooks/useDevices';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useReadingFormatters } from '../../hooks/useReadingFormatters';
import { useSite } from '../../hooks/useSite';
import Button from '../Button';
import ChartCard from '../charts/ChartCard';
import TimeAxis from '../charts/TimeAxis';
import TimeSeriesChart from '../charts/TimeSeriesChart';
import Hint from '../Hint';
import LoadingView from '../LoadingView';

// Added above and below the values, so that a drift of 0.1 °C does not fill the chart's height.
const VALUE_MARGIN = 0.5;
const FIXED_SCALES = {
  hotWaterPct: { minValue: 0, maxValue: 100 },
  fanSpeed: { minValue: 0, maxValue: MAX_FAN_SPEED },
};

/** The last 24 hours of one numeric `field` of a device. */
const DeviceHistoryCard = ({ deviceId, field }) => {
  const { t } = useTranslation('devices');
  const { formatDate } = useFormatters();
  const { formatReading } = useReadingFormatters();
  const { timezone } = useSite();
  const { data: states = [], error, isLoading, refetch } = useDeviceHistory(deviceId, 'day');
  const endMs = useNow();

  const timeRange = { startMs: endMs - DAY_MS, endMs };
  const points = states.map((state) => ({ timeMs: Date.parse(state.ts), value: state[field] }));
  const values = points.flatMap(({ value }) => value ?? []);

  if (values.length < 2) {
    return (
      <ChartCard title={t('history.title')}>
        {isLoading && <LoadingView />}
        {!isLoading && <Hint>{error ? getErrorMessage(error) : t('history.empty')}</Hint>}
        {error && <Button variant="plain" label={t('ui:retry')} onPress={() => refetch()} />}
      </ChartCard>
    );
  }

  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const scale = FIXED_SCALES[field] ?? {
    minValue: minValue - VALUE_MARGIN,
    maxValue: maxValue + VALUE_MARGIN,
  };
  const summary = t(minValue === maxValue ? 'history.constant' : 'history.range', {
    min: formatReading(field, minValue),
    max: formatReading(field, maxValue),
  });

  return (
    <ChartCard title={t('history.title')} summary={t(`readings.${field}`, { value: summary })}>
      <TimeSeriesChart
        {...timeRange}
        {...scale}
        points={points}
        isFilled
        isStepped={field === 'fanSpeed'}
        label={t('history.description', { field: t(`fields.${field}`), summary })}
      />
      <TimeAxis {...timeRange} formatTick={(timeMs) => formatDate(timeMs, 'time', timezone)} />
    </ChartCard>
  );
};

export default DeviceHistoryCard;
