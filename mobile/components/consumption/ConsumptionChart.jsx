import { clampNumber } from '@inglenook/domain/numbers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { buildBars } from '../../helpers/consumptionChart';
import { formatBucketTick } from '../../helpers/periodFormat';
import { useEnergyFormatters } from '../../hooks/useEnergyFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import BarPlot, { PLOT_HEIGHT, VALUE_AXIS_WIDTH } from './BarPlot';
import BarTooltip from './BarTooltip';

const PAN_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * A month's bars are narrower than a finger, so the whole plot is one control: a tap or a sideways
 * drag selects the nearest bar, and a screen reader steps through them.
 */
const ConsumptionChart = ({ period, buckets, roomColors }) => {
  const { t, i18n } = useTranslation('consumption');
  const { formatDate } = useFormatters();
  const { formatEnergy } = useEnergyFormatters();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(null);

  const bars = buildBars(buckets, roomColors).map((bar) => ({
    ...bar,
    tickLabel: formatBucketTick({ period, startDate: bar.startDate }, i18n.language),
  }));

  const describeBar = ({ startDate, kWh }) => {
    const date = formatDate(startDate, period === 'year' ? 'monthYear' : 'shortDate', 'UTC');
    return `${date} · ${kWh === null ? t('noData') : formatEnergy(kWh)}`;
  };
  const clampIndex = (index) => clampNumber(index, 0, bars.length - 1);
  const getIndexAt = (x) =>
    clampIndex(Math.floor(((x - VALUE_AXIS_WIDTH) / (width - VALUE_AXIS_WIDTH)) * bars.length));

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => setSelectedIndex(getIndexAt(x) === selectedIndex ? null : getIndexAt(x)));
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onUpdate(({ x }) => setSelectedIndex(getIndexAt(x)));

  const announcedIndex = selectedIndex ?? 0;
  const handleAccessibilityAction = ({ nativeEvent }) =>
    setSelectedIndex(
      clampIndex(announcedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)),
    );

  return (
    <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t(`chart.${period}`)}
        aria-valuetext={describeBar(bars[announcedIndex])}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        {selectedIndex !== null && (
          <View style={styles.tooltip}>
            <BarTooltip
              text={describeBar(bars[selectedIndex])}
              position={selectedIndex / (bars.length - 1)}
            />
          </View>
        )}
        {width > 0 && <BarPlot bars={bars} width={width} selectedIndex={selectedIndex} />}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  chart: { height: PLOT_HEIGHT + spacing.xl, justifyContent: 'flex-end' },
  tooltip: { marginLeft: VALUE_AXIS_WIDTH - spacing.sm, marginRight: -spacing.sm },
});

export default ConsumptionChart;
