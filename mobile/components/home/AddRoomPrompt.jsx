import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useConnection';
import Button from '../Button';
import Card from '../Card';
import EmptyView from '../EmptyView';

const AddRoomPrompt = ({ isFirstRoom = false }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const handlePress = () => navigation.navigate('RoomEdit');

  if (!isFirstRoom) {
    return (
      <Button
        variant="plain"
        icon="plus"
        label={t('addRoom')}
        isDisabled={!isOnline}
        onPress={handlePress}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <EmptyView
        icon="floor-plan"
        message={t('noRooms.message')}
        actionLabel={t('noRooms.action')}
        isActionDisabled={!isOnline}
        onAction={handlePress}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0 },
});

export default AddRoomPrompt;
