import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useConnection';
import { useDeleteSite } from '../../hooks/useSite';
import { useUnpairingConfirmation } from '../../hooks/useUnpairingConfirmation';
import Button from '../Button';

const DeleteSiteButton = ({ site, bridges }) => {
  const { t } = useTranslation('sites', { keyPrefix: 'deletion' });
  const isOnline = useIsOnline();
  const deletion = useDeleteSite();
  const confirmUnpairing = useUnpairingConfirmation({
    bridges,
    question: {
      title: t('title', { name: site.name }),
      message: t('message', { count: bridges.length }),
      confirmLabel: t('confirm'),
    },
    errorTitle: t('errorTitle'),
    errorContext: 'site',
  });

  return (
    <Button
      variant="danger"
      label={t('button')}
      isDisabled={!isOnline}
      isLoading={deletion.isPending}
      onPress={() => confirmUnpairing(() => deletion.mutateAsync(site.id))}
    />
  );
};

export default DeleteSiteButton;
