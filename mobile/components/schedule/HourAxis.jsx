import { StyleSheet, View } from 'react-native';
import AxisLabel from '../charts/AxisLabel';
import WeekRowLayout from './WeekRowLayout';

const TIMES = ['06:00', '12:00', '18:00'];

const HourAxis = () => (
  <WeekRowLayout>
    <View aria-hidden style={styles.axis}>
      {TIMES.map((time) => (
        <AxisLabel key={time} maxFontSizeMultiplier={1.15} style={styles.time}>
          {time}
        </AxisLabel>
      ))}
    </View>
  </WeekRowLayout>
);

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'center' },
  time: { width: '25%' },
});

export default HourAxis;
