import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { buildArcPath, DIAL_SIZE } from '../../helpers/dialGeometry';
import { colors } from '../../theme';

const STROKE_PROPS = { fill: 'none', strokeWidth: 18, strokeLinecap: 'round' };

/** The dial's track, filled up to `fraction` (0 to 1, or null for no fill) with `gradient`. */
const DialArc = ({ fraction, gradient: [startColor, endColor] }) => {
  const gradientId = useId();

  return (
    <Svg width={DIAL_SIZE} height={DIAL_SIZE} style={styles.arc}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={20}
          y1={180}
          x2={210}
          y2={40}
        >
          <Stop offset={0} stopColor={startColor} />
          <Stop offset={1} stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <Path d={buildArcPath(1)} stroke={colors.control} {...STROKE_PROPS} />
      {fraction !== null && (
        <Path d={buildArcPath(fraction)} stroke={`url(#${gradientId})`} {...STROKE_PROPS} />
      )}
    </Svg>
  );
};

const styles = StyleSheet.create({
  arc: { left: 0, position: 'absolute', top: 0 },
});

export default DialArc;
