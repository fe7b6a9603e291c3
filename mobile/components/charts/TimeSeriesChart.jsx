import { HOUR_MS } from '@inglenook/domain/durations';
import { clampNumber } from '@inglenook/domain/numbers';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { buildAreaPath, buildLinePath, splitSeriesAtGaps } from '../../helpers/chartPaths';
import { colors } from '../../theme';

const STROKE_WIDTH = 2.5;
const BAND_GAP = 1.5;
const FILL_OPACITY = 0.14;
// A battery sensor may report only once an hour while its reading is steady.
const DEFAULT_MAX_GAP_MS = 1.5 * HOUR_MS;

/** Position of `value` along `length`, inset by the stroke. An empty range maps to the middle. */
function scaleValue(value, [min, max], length) {
  const fraction = max === min ? 0.5 : (value - min) / (max - min);
  return STROKE_WIDTH + fraction * (length - 2 * STROKE_WIDTH);
}

/**
 * A line through `points` (`{ timeMs, value }`), interrupted at null values and long intervals.
 * `bands` (`{ from, to, color }`) tint value ranges, and `label` is the text alternative.
 */
const TimeSeriesChart = ({
  points,
  startMs,
  endMs,
  minValue,
  maxValue,
  maxGapMs = DEFAULT_MAX_GAP_MS,
  bands = [],
  color = colors.accent,
  height = 88,
  strokeWidth = STROKE_WIDTH,
  isFilled = false,
  isStepped = false,
  label,
}) => {
  const [width, setWidth] = useState(0);

  const segments = splitSeriesAtGaps(
    points.filter(({ timeMs }) => timeMs >= startMs),
    maxGapMs,
  );
  const values = segments.flat().map(({ value }) => value);
  const valueRange = [minValue ?? Math.min(...values), maxValue ?? Math.max(...values)];
  const getX = (timeMs) => scaleValue(Math.min(timeMs, endMs), [startMs, endMs], width);
  const getY = (value) => clampNumber(height - scaleValue(value, valueRange, height), 0, height);
  const lines = segments.map((segment) =>
    segment.map(({ timeMs, value }) => ({ x: getX(timeMs), y: getY(value) })),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && lines.length > 0 && (
        <Svg width={width} height={height}>
          <Rect y={height - 1} width={width} height={1} fill={colors.divider} />
          {bands.map((band) => (
            <Rect
              key={band.from}
              y={getY(band.to)}
              width={width}
              height={Math.max(getY(band.from) - getY(band.to) - BAND_GAP, 0)}
              fill={band.color}
              fillOpacity={FILL_OPACITY}
            />
          ))}
          {isFilled && (
            <Path
              d={lines.map((line) => buildAreaPath(line, isStepped, height)).join('')}
              fill={color}
              fillOpacity={FILL_OPACITY}
            />
          )}
          <Path
            d={lines.map((line) => buildLinePath(line, isStepped)).join('')}
            fill="none"
            stroke={color}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
};

export default TimeSeriesChart;
