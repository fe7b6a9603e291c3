import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../helpers/errorMessages';
import { useAdapters } from './useAdapters';

/** Native alerts. */
export function useDialogs() {
  const { t } = useTranslation('dialogs');
  const { showAlert } = useAdapters();

  /** @returns {Promise<boolean>} False when the user cancels or dismisses the alert. */
  const requestConfirmation = ({
    title,
    message,
    confirmLabel,
    cancelLabel = t('ui:cancel'),
    isDestructive = false,
  }) =>
    new Promise((resolve) => {
      const buttons = [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ];
      showAlert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
    });

  const showMessage = (title, message) => showAlert(title, message, [{ text: t('ok') }]);

  const showError = (error) => showMessage(t('errorTitle'), getErrorMessage(error));

  return { requestConfirmation, showMessage, showError };
}
