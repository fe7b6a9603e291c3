import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../helpers/errorMessages';
import { useArePasskeysSupported, usePasskeySignIn } from '../../hooks/usePasskeys';
import Button from '../Button';
import InlineError from '../InlineError';

const PasskeySignInButton = () => {
  const { t } = useTranslation('passkeys');
  const isSupported = useArePasskeysSupported();
  const signIn = usePasskeySignIn();

  if (!isSupported) return null;

  return (
    <>
      {signIn.isError && <InlineError message={getErrorMessage(signIn.error, 'signIn')} />}
      <Button
        variant="secondary"
        icon="key-variant"
        label={t('signIn')}
        isLoading={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
    </>
  );
};

export default PasskeySignInButton;
