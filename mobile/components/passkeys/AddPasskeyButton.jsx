import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../helpers/errorMessages';
import { useIsOnline } from '../../hooks/useConnection';
import { useAddPasskey, useArePasskeysSupported } from '../../hooks/usePasskeys';
import Button from '../Button';
import Hint from '../Hint';
import InlineError from '../InlineError';

const AddPasskeyButton = () => {
  const { t } = useTranslation('passkeys');
  const isSupported = useArePasskeysSupported();
  const isOnline = useIsOnline();
  const addition = useAddPasskey();

  if (!isSupported) return <Hint align="center">{t('unsupported')}</Hint>;

  return (
    <>
      {addition.isError && <InlineError message={getErrorMessage(addition.error, 'passkey')} />}
      <Button
        icon="plus"
        label={t('add')}
        isDisabled={!isOnline}
        isLoading={addition.isPending}
        onPress={() => addition.mutate()}
      />
    </>
  );
};

export default AddPasskeyButton;
