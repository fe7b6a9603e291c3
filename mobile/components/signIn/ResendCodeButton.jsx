import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../helpers/errorMessages';
import { useRequestEmailCode } from '../../hooks/useSession';
import Banner from '../Banner';
import Button from '../Button';
import InlineError from '../InlineError';

const ResendCodeButton = ({ email, onSent }) => {
  const { t } = useTranslation('signIn');
  const codeRequest = useRequestEmailCode();

  return (
    <>
      <Button
        variant="plain"
        label={t('resend')}
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate(email, { onSuccess: onSent })}
      />
      {codeRequest.isSuccess && (
        <Banner tone="neutral" icon="email-check-outline" message={t('resent')} />
      )}
      {codeRequest.isError && <InlineError message={getErrorMessage(codeRequest.error)} />}
    </>
  );
};

export default ResendCodeButton;
