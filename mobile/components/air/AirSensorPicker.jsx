import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import AirSensorChip from './AirSensorChip';

const AirSensorPicker = ({ sensors, selectedId, onSelect }) => {
  const { t } = useTranslation('air');
  // The order is fixed on mount: a new reading must not move a chip from under the finger.
  const [initialIds] = useState([selectedId, ...sensors.map(({ id }) => id)]);
  const orderedSensors = [...sensors].sort(
    (first, second) => initialIds.indexOf(first.id) - initialIds.indexOf(second.id),
  );

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      accessibilityLabel={t('sensors')}
      showsHorizontalScrollIndicator={false}
      style={styles.picker}
      contentContainerStyle={styles.chips}
    >
      {orderedSensors.map((sensor) => (
        <AirSensorChip
          key={sensor.id}
          sensor={sensor}
          isSelected={sensor.id === selectedId}
          onPress={() => onSelect(sensor.id)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  picker: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

export default AirSensorPicker;
