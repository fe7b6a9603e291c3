import { SCHEDULE_MODES } from '@inglenook/domain/schedules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MODE_APPEARANCES } from '../../helpers/deviceAppearance';
import { colors } from '../../theme';
import AppText from '../AppText';
import Chip from '../Chip';
import ChoiceRow from '../ChoiceRow';
import Icon from '../Icon';
import Sheet from '../Sheet';

const ModeChip = ({ title, value, onChange, isDisabled }) => {
  const { t } = useTranslation('devices');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const text = t(`modes.${value}`);

  const selectMode = (mode) => {
    setIsSheetOpen(false);
    onChange(mode);
  };

  return (
    <>
      <Chip
        label={`${title}, ${text}`}
        isDisabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
        style={styles.flexible}
      >
        <Icon name={MODE_APPEARANCES[value].icon} size={18} color={MODE_APPEARANCES[value].color} />
        <AppText style={styles.flexible}>{text}</AppText>
        <Icon name="menu-down" size={18} color={colors.textSecondary} />
      </Chip>
      {isSheetOpen && (
        <Sheet title={title} onCancel={() => setIsSheetOpen(false)}>
          {SCHEDULE_MODES.map((mode) => (
            <ChoiceRow
              key={mode}
              icon={MODE_APPEARANCES[mode].icon}
              iconColor={MODE_APPEARANCES[mode].color}
              title={t(`modes.${mode}`)}
              isSelected={mode === value}
              onPress={() => selectMode(mode)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});

export default ModeChip;
