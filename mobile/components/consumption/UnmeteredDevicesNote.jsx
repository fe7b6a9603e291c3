import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import Hint from '../Hint';

const UnmeteredDevicesNote = ({ devices }) => {
  const { t } = useTranslation('consumption');

  if (devices.length === 0) return null;

  return (
    <Hint style={styles.note}>
      {t('unmetered', { count: devices.length, names: devices.map(({ name }) => name).join(', ') })}
    </Hint>
  );
};

const styles = StyleSheet.create({
  note: { marginTop: spacing.md, paddingHorizontal: spacing.lg },
});

export default UnmeteredDevicesNote;
