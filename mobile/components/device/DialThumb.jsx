import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getArcPosition } from '../../helpers/dialGeometry';
import { colors } from '../../theme';

const TOUCH_SIZE = 60;

/** The only part of the dial that takes a drag, so that the page scrolls from anywhere else. */
const DialThumb = ({ fraction, gesture, isConfirmed }) => {
  const { x, y } = getArcPosition(fraction);

  return (
    <GestureDetector gesture={gesture}>
      <View style={[styles.touchArea, { left: x - TOUCH_SIZE / 2, top: y - TOUCH_SIZE / 2 }]}>
        <View style={[styles.thumb, !isConfirmed && styles.hollowThumb]} />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  touchArea: { height: TOUCH_SIZE, padding: 15, position: 'absolute', width: TOUCH_SIZE },
  thumb: { backgroundColor: colors.text, borderRadius: 15, flex: 1 },
  hollowThumb: { backgroundColor: colors.background, borderColor: colors.text, borderWidth: 3 },
});

export default DialThumb;
