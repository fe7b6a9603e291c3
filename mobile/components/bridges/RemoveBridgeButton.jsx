import { useTranslation } from 'react-i18next';
import { useRemoveBridge } from '../../hooks/useBridges';
import { useIsOnline } from '../../hooks/useConnection';
import { useUnpairingConfirmation } from '../../hooks/useUnpairingConfirmation';
import Button from '../Button';

const RemoveBridgeButton = ({ bridge, variant = 'danger' }) => {
  const { t } = useTranslation('bridges', { keyPrefix: 'removal' });
  const isOnline = useIsOnline();
  const { mutateAsync: removeBridge, isPending } = useRemoveBridge();
  const confirmUnpairing = useUnpairingConfirmation({
    bridges: [bridge],
    question: {
      title: t('title'),
      message: t(bridge.usable ? 'message' : 'messageWithoutDevices'),
      confirmLabel: t('confirm'),
    },
    errorTitle: t('errorTitle'),
  });

  return (
    <Button
      variant={variant}
      label={t('button')}
      isDisabled={!isOnline}
      isLoading={isPending}
      onPress={() => confirmUnpairing(() => removeBridge(bridge.id))}
    />
  );
};

export default RemoveBridgeButton;
