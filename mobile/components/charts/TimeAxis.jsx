import { HOUR_MS } from '@inglenook/domain/durations';
import { roundToStep } from '@inglenook/domain/numbers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AxisLabel from './AxisLabel';

const TICK_OFFSETS_HOURS = [2, 7, 12, 17];
const TICK_WIDTH = 48;

/** Labels, on whole hours, under a chart of the last 24 hours. */
const TimeAxis = ({ startMs, endMs, formatTick }) => {
  const { t } = useTranslation('ui');

  return (
    <View aria-hidden>
      {TICK_OFFSETS_HOURS.map((offsetHours) => {
        const timeMs = roundToStep(startMs, HOUR_MS) + offsetHours * HOUR_MS;
        const left = `${(100 * (timeMs - startMs)) / (endMs - startMs)}%`;
        return (
          <AxisLabel key={offsetHours} style={[styles.tick, { left }]}>
            {formatTick(timeMs)}
          </AxisLabel>
        );
      })}
      <AxisLabel align="right">{t('now')}</AxisLabel>
    </View>
  );
};

const styles = StyleSheet.create({
  tick: { marginLeft: -TICK_WIDTH / 2, position: 'absolute', width: TICK_WIDTH },
});

export default TimeAxis;
