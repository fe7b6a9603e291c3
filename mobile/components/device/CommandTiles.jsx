import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeviceCommand } from '../../hooks/useDeviceCommand';
import { useGetDeviceAvailability } from '../../hooks/useDevices';
import { colors, spacing } from '../../theme';
import AppText from '../AppText';
import InlineError from '../InlineError';
import OptionTiles from '../OptionTiles';
import SectionTitle from '../SectionTitle';

/**
 * Tiles that command one `field` of a device. The reported value stays selected until the device
 * confirms another. `confirmChange(value)`, if given, cancels the command by resolving with false.
 */
const CommandTiles = ({ device, field, title, options, confirmChange }) => {
  const { t } = useTranslation('devices');
  const getAvailability = useGetDeviceAvailability();
  const command = useDeviceCommand(device.id, field);

  const handleChange = async (value) => {
    if (value === command.value) return;
    if (confirmChange && !(await confirmChange(value))) return;
    selectionAsync();
    command.sendValue(value);
  };

  return (
    <View style={styles.control}>
      <View style={styles.header}>
        <SectionTitle>{title}</SectionTitle>
        <AppText accessibilityLiveRegion="polite" variant="label" color={colors.accent}>
          {command.isSending && t('sending')}
        </AppText>
      </View>
      {/* Above the tiles, which are often at the bottom edge of a small screen. */}
      {command.errorMessage && <InlineError message={command.errorMessage} />}
      <OptionTiles
        label={title}
        options={options}
        value={command.reportedValue}
        pendingValue={command.isSending ? command.value : undefined}
        isDisabled={getAvailability(device) !== 'live'}
        onChange={handleChange}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  control: { gap: spacing.sm },
  header: { alignItems: 'flex-end', flexDirection: 'row', justifyContent: 'space-between' },
});

export default CommandTiles;
