import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';

const AccountCard = () => {
  const { t } = useTranslation('settings');
  const account = useAccount();

  // Settings stays mounted during the transition to Sign-in.
  if (account === null) return null;

  return (
    <ListGroup>
      <ListRow
        icon="account-circle-outline"
        title={account.email}
        subtitle={t(`accountTypes.${account.type}`)}
      />
    </ListGroup>
  );
};

export default AccountCard;
