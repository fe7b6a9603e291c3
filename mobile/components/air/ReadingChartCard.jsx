import { useTranslation } from 'react-i18next';
import ChartCard from '../charts/ChartCard';
import HistoryAxis from './HistoryAxis';
import ReadingChart from './ReadingChart';

/** Props that are not listed go to ReadingChart. */
const ReadingChartCard = ({ title, summary, history, ...chartProps }) => {
  const { t } = useTranslation('air');
  const label = t('chartLabel', { title, range: t(`ranges.${history.range}`), summary });

  return (
    <ChartCard title={title} summary={summary}>
      <ReadingChart history={history} label={label} {...chartProps} />
      <HistoryAxis history={history} />
    </ChartCard>
  );
};

export default ReadingChartCard;
