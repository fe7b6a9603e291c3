import { StyleSheet, Switch, View } from 'react-native';
import { colors } from '../theme';
import ListRow from './ListRow';
import Touchable from './Touchable';

/** The whole row is the control, because the native switch is smaller than a touch target. */
const SwitchRow = ({ title, subtitle, icon, value, onChange, isDisabled }) => (
  <Touchable
    role="switch"
    aria-label={title}
    aria-checked={value}
    accessibilityHint={subtitle}
    isDisabled={isDisabled}
    onPress={() => onChange(!value)}
  >
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={colors.text}
            trackColor={{ false: colors.border, true: colors.accent }}
            ios_backgroundColor={colors.border}
          />
        </View>
      }
    />
  </Touchable>
);

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});

export default SwitchRow;
