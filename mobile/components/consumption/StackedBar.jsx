import { G, Rect } from 'react-native-svg';
import { opacities } from '../../theme';

const SEGMENT_GAP = 1.5;
const MIN_SEGMENT_HEIGHT = 1;
const MAX_CORNER_RADIUS = 4;

/** `getY` maps kWh to a vertical position in the enclosing Svg. */
const StackedBar = ({ segments, x, width, getY, isDimmed }) => (
  <G opacity={isDimmed ? opacities.disabled : 1}>
    {segments.map(({ color, baseKWh, kWh }) => {
      const bottom = getY(baseKWh);
      const height = Math.max(bottom - getY(baseKWh + kWh) - SEGMENT_GAP, MIN_SEGMENT_HEIGHT);
      return (
        <Rect
          key={color}
          x={x}
          y={bottom - height}
          width={width}
          height={height}
          rx={Math.min(MAX_CORNER_RADIUS, width / 4, height / 2)}
          fill={color}
        />
      );
    })}
  </G>
);

export default StackedBar;
