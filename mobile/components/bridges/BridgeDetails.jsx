import { formatBridgeId } from '@inglenook/domain/bridges';
import { useTranslation } from 'react-i18next';
import { capitalizeText } from '../../helpers/textFormat';
import { useIsProAccount } from '../../hooks/useAccount';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useSite } from '../../hooks/useSite';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import UpdateStateLabel from './UpdateStateLabel';

const BridgeDetails = ({ bridge }) => {
  const { t } = useTranslation('bridges');
  const { formatAge, formatDate } = useFormatters();
  const { timezone } = useSite();
  const isProAccount = useIsProAccount();
  const nowMs = useNow();

  return (
    <ListGroup>
      <ListRow title={t('bridgeId')} value={formatBridgeId(bridge.id)} />
      <ListRow
        title={t('lastContact')}
        subtitle={formatDate(bridge.lastSeen, 'shortDateTime', timezone)}
        value={capitalizeText(formatAge(bridge.lastSeen, nowMs))}
      />
      <ListRow title={t('firmware')} value={bridge.firmwareVersion}>
        <UpdateStateLabel bridge={bridge} />
      </ListRow>
      {isProAccount && (
        <ListRow
          title={t('contract.title')}
          value={t(bridge.supervisionContract ? 'contract.active' : 'contract.none')}
        />
      )}
    </ListGroup>
  );
};

export default BridgeDetails;
