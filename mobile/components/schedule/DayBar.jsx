import { StyleSheet, View } from 'react-native';
import { MODE_APPEARANCES } from '../../helpers/deviceAppearance';
import { applyOpacity, colors } from '../../theme';
import Icon from '../Icon';

// On the narrowest phone, a shorter segment is narrower than its icon.
const MIN_ICON_MINUTES = 120;

/** The result of `listDaySegments` as a bar. Comfort is solid, so that the warm hours stand out. */
const DayBar = ({ segments }) => (
  <View style={styles.bar}>
    {segments.map(({ time, mode, durationMinutes }) => {
      const { icon, color } = MODE_APPEARANCES[mode];
      const isSolid = mode === 'comfort';
      const backgroundColor = isSolid ? color : applyOpacity(color, 0.2);
      return (
        <View key={time} style={[styles.segment, { backgroundColor, flex: durationMinutes }]}>
          {durationMinutes >= MIN_ICON_MINUTES && (
            <Icon name={icon} size={13} color={isSolid ? colors.onAccent : color} />
          )}
        </View>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  bar: { borderRadius: 8, flexDirection: 'row', height: 28, overflow: 'hidden' },
  segment: { alignItems: 'center', justifyContent: 'center' },
});

export default DayBar;
