import { Fragment } from 'react';
import Svg, { Line, Text } from 'react-native-svg';
import { getValueAxis } from '../../helpers/consumptionChart';
import { useFormatters } from '../../hooks/useFormatters';
import { colors, typography } from '../../theme';
import StackedBar from './StackedBar';

export const VALUE_AXIS_WIDTH = 40;
export const PLOT_HEIGHT = 176;

const TOP_Y = 8;
const BASELINE_Y = 152;
const BAR_LABEL_Y = 171;
const BAR_WIDTH_RATIO = 0.62;
const MAX_BAR_WIDTH = 36;
const LABEL_PROPS = {
  fill: colors.textSecondary,
  fontFamily: typography.small.fontFamily,
  fontSize: typography.small.fontSize,
};

/** Each bar is `{ startDate, kWh, segments, tickLabel }`. */
const BarPlot = ({ bars, width, selectedIndex }) => {
  const { formatNumber } = useFormatters();

  const { ticksKWh, digits } = getValueAxis(Math.max(...bars.map((bar) => bar.kWh ?? 0)));
  const slotWidth = (width - VALUE_AXIS_WIDTH) / bars.length;
  const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const getCenterX = (index) => VALUE_AXIS_WIDTH + (index + 0.5) * slotWidth;
  const getY = (kWh) => BASELINE_Y - (kWh / ticksKWh.at(-1)) * (BASELINE_Y - TOP_Y);

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {ticksKWh.map((kWh) => (
        <Fragment key={kWh}>
          <Line
            x1={VALUE_AXIS_WIDTH}
            x2={width}
            y1={getY(kWh)}
            y2={getY(kWh)}
            stroke={colors.divider}
          />
          <Text {...LABEL_PROPS} x={0} y={getY(kWh) + LABEL_PROPS.fontSize / 3}>
            {formatNumber(kWh, kWh === 0 ? 0 : digits)}
          </Text>
        </Fragment>
      ))}
      {selectedIndex !== null && (
        <Line
          x1={getCenterX(selectedIndex)}
          x2={getCenterX(selectedIndex)}
          y1={0}
          y2={getY(bars[selectedIndex].kWh ?? 0)}
          stroke={colors.border}
        />
      )}
      {bars.map((bar, index) => (
        <Fragment key={bar.startDate}>
          <StackedBar
            segments={bar.segments}
            x={getCenterX(index) - barWidth / 2}
            width={barWidth}
            getY={getY}
            isDimmed={selectedIndex !== null && index !== selectedIndex}
          />
          <Text {...LABEL_PROPS} x={getCenterX(index)} y={BAR_LABEL_Y} textAnchor="middle">
            {bar.tickLabel}
          </Text>
        </Fragment>
      ))}
    </Svg>
  );
};

export default BarPlot;
