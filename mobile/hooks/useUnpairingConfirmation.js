import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../helpers/errorMessages';
import { useAbsence } from './useAbsence';
import { useIsProAccount } from './useAccount';
import { useDialogs } from './useDialogs';

/**
 * Guards an action that unpairs bridges: refuses it under a supervision contract, and otherwise
 * asks first, with a warning when an absence is under way.
 *
 * @param {object} options
 * @param {object[]} options.bridges The selected site's bridges that the action unpairs.
 * @param {{ title: string, message: string, confirmLabel: string }} options.question
 * @param {string} options.errorTitle The title of the alert for a refusal or a failure.
 * @param {string} [options.errorContext] The `context` of `getErrorMessage`.
 * @returns {(action: () => Promise) => Promise<void>} Runs `action` once confirmed; never rejects.
 */
export function useUnpairingConfirmation({ bridges, question, errorTitle, errorContext }) {
  const { t } = useTranslation('bridges');
  const { requestConfirmation, showMessage } = useDialogs();
  const absence = useAbsence();
  const isUnderContract = useIsProAccount() && bridges.some((bridge) => bridge.supervisionContract);

  const showError = (error) => showMessage(errorTitle, getErrorMessage(error, errorContext));

  const buildMessage = () => {
    if (!absence || !bridges.some((bridge) => bridge.usable)) return question.message;
    return `${question.message}\n\n${t('absenceWarning', { context: absence.status })}`;
  };

  return async (action) => {
    if (isUnderContract) {
      showError({ code: 'supervisionContract' });
      return;
    }
    const message = buildMessage();
    const isConfirmed = await requestConfirmation({ ...question, message, isDestructive: true });
    if (isConfirmed) await action().catch(showError);
  };
}
