import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../theme';

const SIZE = 220;
const STROKE_WIDTH = 12;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

const ProgressRing = ({ progressPct, label, color = colors.accent, children }) => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(progressPct)}
    style={styles.ring}
  >
    <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
      <Circle {...RING_PROPS} stroke={colors.control} />
      <Circle
        {...RING_PROPS}
        stroke={color}
        strokeDasharray={[(CIRCUMFERENCE * progressPct) / 100, CIRCUMFERENCE]}
        strokeLinecap="round"
        transform={`rotate(-90 ${CENTER} ${CENTER})`}
      />
    </Svg>
    {children}
  </View>
);

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    alignSelf: 'center',
    height: SIZE,
    justifyContent: 'center',
    width: SIZE,
  },
});

export default ProgressRing;
