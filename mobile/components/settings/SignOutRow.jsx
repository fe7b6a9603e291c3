import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../hooks/useDialogs';
import { useRevokeSession } from '../../hooks/useSession';
import ListRow from '../ListRow';

const SignOutRow = () => {
  const { t } = useTranslation('settings', { keyPrefix: 'signOut' });
  const { requestConfirmation } = useDialogs();
  const revokeSession = useRevokeSession();

  const handlePress = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('title'),
      message: t('message'),
      confirmLabel: t('action'),
      isDestructive: true,
    });
    if (isConfirmed) await revokeSession();
  };

  return <ListRow icon="logout" title={t('action')} onPress={handlePress} />;
};

export default SignOutRow;
