import { findPeakState } from '@inglenook/domain/indoorAir';
import { useTranslation } from 'react-i18next';
import { getAirChartScale } from '../../helpers/airBands';
import { getErrorMessage } from '../../helpers/errorMessages';
import { useFormatters } from '../../hooks/useFormatters';
import { useAirHistory } from '../../hooks/useIndoorAir';
import { useSite } from '../../hooks/useSite';
import { colors } from '../../theme';
import EmptyView from '../EmptyView';
import ErrorView from '../ErrorView';
import LoadingView from '../LoadingView';
import BandDurationsCard from './BandDurationsCard';
import FanSpeedChartCard from './FanSpeedChartCard';
import ReadingChartCard from './ReadingChartCard';

const INDEX_CHART_HEIGHT = 120;
const CO2_CHART_HEIGHT = 64;

const AirHistory = ({ sensor, ventilation, range }) => {
  const { t } = useTranslation('air');
  const { formatDate, formatNumber } = useFormatters();
  const { timezone } = useSite();
  const history = useAirHistory(sensor.id, range);
  const { data, error, isPending, refetch } = history.query;

  if (isPending) return <LoadingView />;
  if (!data) return <ErrorView message={getErrorMessage(error)} onRetry={refetch} />;

  const worstState = findPeakState(history.states, 'airQualityIndex');
  const co2PeakState = findPeakState(history.states, 'co2ppm');
  if (!worstState) {
    return <EmptyView icon="chart-line" title={t('noHistory')} message={t('noHistoryHint')} />;
  }

  return (
    <>
      <ReadingChartCard
        title={t('index')}
        summary={t(`worst.${range}`, {
          value: worstState.airQualityIndex,
          time: formatDate(worstState.ts, 'time', timezone),
          weekday: formatDate(worstState.ts, 'weekday', timezone),
        })}
        history={history}
        field="airQualityIndex"
        {...getAirChartScale('airQualityIndex', worstState.airQualityIndex)}
        color={colors.text}
        height={INDEX_CHART_HEIGHT}
      />
      {co2PeakState && (
        <ReadingChartCard
          title={t('co2')}
          summary={t('highest', { value: formatNumber(co2PeakState.co2ppm) })}
          history={history}
          field="co2ppm"
          {...getAirChartScale('co2ppm', co2PeakState.co2ppm)}
          color={colors.cool}
          height={CO2_CHART_HEIGHT}
        />
      )}
      {ventilation && <FanSpeedChartCard ventilation={ventilation} sensorHistory={history} />}
      <BandDurationsCard history={history} />
    </>
  );
};

export default AirHistory;
