import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KIND_ICONS } from '../../helpers/deviceAppearance';
import { useRoom } from '../../hooks/useRooms';
import ChoiceRow from '../ChoiceRow';

/** Adds `device` to the form's `deviceIds`, or removes it. The subtitle is its current room. */
const DeviceChoiceRow = ({ control, device }) => {
  const { t } = useTranslation('devices');
  const { field } = useController({ control, name: 'deviceIds' });
  const currentRoom = useRoom(device.roomId);

  const isSelected = field.value.includes(device.id);
  const otherIds = field.value.filter((id) => id !== device.id);

  return (
    <ChoiceRow
      role="checkbox"
      icon={KIND_ICONS[device.kind]}
      title={device.name}
      subtitle={currentRoom?.name ?? t('noRoom')}
      isSelected={isSelected}
      onPress={() => field.onChange(isSelected ? otherIds : [...otherIds, device.id])}
    />
  );
};

export default DeviceChoiceRow;
