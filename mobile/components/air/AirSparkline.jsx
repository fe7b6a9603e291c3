import { HOUR_MS } from '@inglenook/domain/durations';
import { findPeakState } from '@inglenook/domain/indoorAir';
import { useTranslation } from 'react-i18next';
import { getAirChartScale } from '../../helpers/airBands';
import { useFormatters } from '../../hooks/useFormatters';
import { useAirHistory } from '../../hooks/useIndoorAir';
import ReadingChart from './ReadingChart';

const CHART_HEIGHT = 28;
// A shorter history would be a dot at the edge of the card.
const MIN_HISTORY_MS = HOUR_MS;

const AirSparkline = ({ deviceId, color }) => {
  const { t } = useTranslation('air');
  const { formatNumber } = useFormatters();
  const history = useAirHistory(deviceId, 'day');
  const peakState = findPeakState(history.states, 'airQualityIndex');
  const hasHistory = history.states.some(
    ({ ts }) => history.endMs - Date.parse(ts) >= MIN_HISTORY_MS,
  );
  if (!peakState || !hasHistory) return null;

  return (
    <ReadingChart
      history={history}
      field="airQualityIndex"
      minValue={0}
      maxValue={getAirChartScale('airQualityIndex', peakState.airQualityIndex).maxValue}
      color={color}
      height={CHART_HEIGHT}
      isFilled
      label={t('sparkline', { value: formatNumber(peakState.airQualityIndex) })}
    />
  );
};

export default AirSparkline;
