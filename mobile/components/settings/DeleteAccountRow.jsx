import { useTranslation } from 'react-i18next';
import { useBridges } from '../../hooks/useBridges';
import { useIsOnline } from '../../hooks/useConnection';
import { useDeleteAccount } from '../../hooks/useSession';
import { useUnpairingConfirmation } from '../../hooks/useUnpairingConfirmation';
import ListRow from '../ListRow';

const DeleteAccountRow = () => {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const isOnline = useIsOnline();
  const { mutateAsync: deleteAccount, isPending } = useDeleteAccount();
  const confirmUnpairing = useUnpairingConfirmation({
    bridges: useBridges(),
    question: { title: t('title'), message: t('message'), confirmLabel: t('confirm') },
    errorTitle: t('errorTitle'),
    errorContext: 'account',
  });

  return (
    <ListRow
      icon="account-remove-outline"
      title={t(isPending ? 'pending' : 'action')}
      isDanger
      isDisabled={!isOnline || isPending}
      onPress={() => confirmUnpairing(deleteAccount)}
    />
  );
};

export default DeleteAccountRow;
