import { formatBridgeId, hasUnfinishedUpdate } from '@inglenook/domain/bridges';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBridgeStatus } from '../../hooks/useBridgeStatus';
import ListRow from '../ListRow';
import UpdateStateLabel from './UpdateStateLabel';

const BridgeRow = ({ bridge }) => {
  const { t } = useTranslation('bridges');
  const navigation = useNavigation();
  const status = useBridgeStatus(bridge.id);

  return (
    <ListRow
      icon={status.icon}
      title={t('name', { bridgeId: formatBridgeId(bridge.id) })}
      subtitle={status.title}
      subtitleColor={status.color}
      onPress={() => navigation.navigate('BridgeSettings', { bridgeId: bridge.id })}
    >
      {hasUnfinishedUpdate(bridge) && <UpdateStateLabel bridge={bridge} />}
    </ListRow>
  );
};

export default BridgeRow;
