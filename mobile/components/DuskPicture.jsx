import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../theme';

const { dusk } = colors;
const GROUND_HEIGHT = 80;

/** A lit house at dusk. The sky takes any extra height, and the ground fades into the page. */
const DuskPicture = ({ height }) => (
  <View aria-hidden style={{ height }}>
    <LinearGradient
      colors={[dusk.zenith, dusk.sky, dusk.horizon]}
      locations={[0, 0.56, 0.88]}
      style={styles.sky}
    >
      <Svg width="100%" height={52} viewBox="0 0 390 52" preserveAspectRatio="none">
        <Path d="M0 20Q70-8 150 16T300 24Q350 16 390 2V52H0Z" fill={dusk.farHill} />
        <Path d="M0 46Q110 30 220 38T390 40V52H0Z" fill={dusk.nearHill} />
      </Svg>
      <Svg width={176} height={92} viewBox="0 0 220 115" style={styles.house}>
        <Path d="M18 56l9 24h-4l11 35H2l11-35H9Z" fill={dusk.tree} />
        <Path d="M198 36l12 34h-5l14 45h-42l14-45h-5Z" fill={dusk.tree} />
        <Rect x={132} y={8} width={14} height={36} rx={2} fill={dusk.roof} />
        <Path d="M48 115V54l58-44 58 44v61Z" fill={dusk.wall} />
        <Path
          d="M38 60l68-51 68 51"
          fill="none"
          stroke={dusk.roof}
          strokeWidth={8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d="M97 56V44a9 9 0 0 1 18 0v12Z" fill={colors.accent} opacity={0.85} />
        <Rect x={62} y={70} width={30} height={25} rx={3} fill={colors.accent} />
        <Rect x={120} y={70} width={30} height={25} rx={3} fill={colors.accent} opacity={0.55} />
        <Path d="M106 34v23M77 69v27M135 69v27" stroke={dusk.wall} strokeWidth={2} />
      </Svg>
    </LinearGradient>
    <LinearGradient colors={[dusk.nearHill, colors.background]} style={styles.ground} />
  </View>
);

const styles = StyleSheet.create({
  sky: { flex: 1, justifyContent: 'flex-end' },
  house: { bottom: 6, position: 'absolute', right: '3%' },
  // The overlap hides the seam that pixel rounding can leave between the two gradients.
  ground: { height: GROUND_HEIGHT, marginTop: -1 },
});

export default DuskPicture;
