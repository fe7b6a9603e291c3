import { MAX_FAN_SPEED } from '@inglenook/domain/devices';
import { useTranslation } from 'react-i18next';
import { useFanHistory } from '../../hooks/useFanHistory';
import ReadingChartCard from './ReadingChartCard';

const CHART_HEIGHT = 44;

const FanSpeedChartCard = ({ ventilation, sensorHistory }) => {
  const { t } = useTranslation('air');
  const history = useFanHistory(ventilation, sensorHistory);

  const speeds = history.states.map((state) => state.fanSpeed).filter((speed) => speed !== null);

  if (speeds.length === 0) return null;

  const min = Math.min(...speeds);
  const max = Math.max(...speeds);

  return (
    <ReadingChartCard
      title={ventilation.name}
      summary={
        min === max ? t('constantFanSpeed', { value: min }) : t('fanSpeedRange', { min, max })
      }
      history={history}
      field="fanSpeed"
      minValue={0}
      maxValue={ventilation.maxFanSpeed ?? MAX_FAN_SPEED}
      height={CHART_HEIGHT}
      isStepped
      isFilled
    />
  );
};

export default FanSpeedChartCard;
