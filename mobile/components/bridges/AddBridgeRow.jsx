import { useNavigation } from '@react-navigation/native';
import { useIsOnline } from '../../hooks/useConnection';
import ListRow from '../ListRow';

/** Opens pairing, for the site `siteId` or else for a new site. */
const AddBridgeRow = ({ title, subtitle, siteId }) => {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <ListRow
      icon="plus"
      title={title}
      subtitle={subtitle}
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('AddBridge', { siteId })}
    />
  );
};

export default AddBridgeRow;
