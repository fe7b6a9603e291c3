import { colors } from '../theme';
import Icon from './Icon';
import ListRow from './ListRow';
import Touchable from './Touchable';

const MARK_ICONS = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
};

const ChoiceRow = ({
  role = 'radio',
  title,
  subtitle,
  icon,
  iconColor,
  isSelected,
  onPress,
  isDisabled,
}) => (
  <Touchable role={role} aria-checked={isSelected} isDisabled={isDisabled} onPress={onPress}>
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      iconColor={iconColor}
      trailing={
        <Icon
          name={isSelected ? MARK_ICONS[role].selected : MARK_ICONS[role].unselected}
          color={isSelected ? colors.accent : colors.textDisabled}
        />
      }
    />
  </Touchable>
);

export default ChoiceRow;
