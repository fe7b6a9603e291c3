import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../helpers/errorMessages';
import { useIsOnline } from '../hooks/useConnection';
import Button from './Button';
import InlineError from './InlineError';

/** The `footer` of a form's Screen: Save, under the `error` of the last attempt. */
const SaveFooter = ({ onSave, isSaving, isDisabled, error, errorContext }) => {
  const { t } = useTranslation('ui');
  const isOnline = useIsOnline();

  return (
    <>
      {error && <InlineError message={getErrorMessage(error, errorContext)} />}
      <Button
        label={t('save')}
        onPress={onSave}
        isLoading={isSaving}
        isDisabled={isDisabled || !isOnline}
      />
    </>
  );
};

export default SaveFooter;
