import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDialogs } from './useDialogs';

/** While `hasUnsavedChanges`, asks before the back button or gesture closes the screen. */
export function useDiscardConfirmation(hasUnsavedChanges) {
  const { t } = useTranslation('ui');
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.keep'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
