import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, gradients } from '../../theme';

/** Decorative: the text next to the gauge states the level. */
const TankGauge = ({ levelPct, isLive }) => {
  const gradientId = useId();
  const [topColor, bottomColor] = isLive ? gradients.heat : gradients.inactive;
  const heightPct = levelPct ?? 0;

  return (
    <View aria-hidden style={styles.tank}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={topColor} />
            <Stop offset={1} stopColor={bottomColor} />
          </LinearGradient>
        </Defs>
        <Rect y={100 - heightPct} width={100} height={heightPct} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  tank: {
    backgroundColor: colors.control,
    borderRadius: 12,
    height: 72,
    maxWidth: '28%',
    overflow: 'hidden',
    width: 36,
  },
});

export default TankGauge;
