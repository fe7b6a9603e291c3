import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getReadingColor } from '../../helpers/availability';
import { MODE_APPEARANCES } from '../../helpers/deviceAppearance';
import { spacing } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';

const ModeLabel = ({ mode, availability }) => {
  const { t } = useTranslation('devices');
  const color = getReadingColor(availability, MODE_APPEARANCES[mode].color);

  return (
    <View style={styles.label}>
      <Icon name={MODE_APPEARANCES[mode].icon} size={16} color={color} />
      <AppText variant="caption" color={color}>
        {t(`modes.${mode}`)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  label: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
});

export default ModeLabel;
