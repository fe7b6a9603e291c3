import { useTranslation } from 'react-i18next';
import { useCancelAbsence } from '../../hooks/useAbsence';
import { useIsOnline } from '../../hooks/useConnection';
import { useDialogs } from '../../hooks/useDialogs';
import Button from '../Button';

const CancelAbsenceButton = ({ absence }) => {
  const { t } = useTranslation('absence');
  const { requestConfirmation, showError } = useDialogs();
  const { mutateAsync: cancelAbsence, isPending } = useCancelAbsence();
  const isOnline = useIsOnline();

  const handlePress = async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`cancel.${absence.status}.title`),
      message: t(`cancel.${absence.status}.message`),
      confirmLabel: t(`cancel.${absence.status}.confirm`),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await cancelAbsence(absence.id).catch(showError);
  };

  return (
    <Button
      variant="danger"
      label={t('cancel.label')}
      isLoading={isPending}
      isDisabled={!isOnline}
      onPress={handlePress}
    />
  );
};

export default CancelAbsenceButton;
