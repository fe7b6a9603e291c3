import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme';
import IconButton from '../IconButton';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';

/** Edits the form's `order`: the index at which the room is inserted among `otherRooms`. */
const RoomOrderField = ({ control, otherRooms }) => {
  const { t } = useTranslation('rooms');
  const { field } = useController({ control, name: 'order' });
  const order = Math.min(field.value, otherRooms.length);
  const previousRoom = otherRooms[order - 1];

  return (
    <ListGroup>
      <ListRow
        title={t('order.label')}
        subtitle={previousRoom ? t('order.after', { name: previousRoom.name }) : t('order.first')}
        trailing={
          <>
            <IconButton
              icon="arrow-up"
              color={colors.accent}
              label={t('order.moveUp')}
              isDisabled={order === 0}
              onPress={() => field.onChange(order - 1)}
            />
            <IconButton
              icon="arrow-down"
              color={colors.accent}
              label={t('order.moveDown')}
              isDisabled={order === otherRooms.length}
              onPress={() => field.onChange(order + 1)}
            />
          </>
        }
      />
    </ListGroup>
  );
};

export default RoomOrderField;
