import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../helpers/errorMessages';
import { colors } from '../../theme';
import AppText from '../AppText';
import EmptyView from '../EmptyView';
import ErrorView from '../ErrorView';
import ListGroup from '../ListGroup';
import LoadingView from '../LoadingView';
import PasskeyRow from './PasskeyRow';

/** `query` is the result of `usePasskeys`. */
const PasskeyList = ({ query }) => {
  const { t } = useTranslation('passkeys');
  const { data: passkeys, isPending, error, refetch } = query;

  if (isPending) return <LoadingView />;
  if (!passkeys) return <ErrorView message={getErrorMessage(error)} onRetry={refetch} />;
  if (passkeys.length === 0) {
    return <EmptyView icon="key-variant" title={t('empty')} message={t('explanation')} />;
  }

  return (
    <>
      <AppText color={colors.textSecondary}>{t('explanation')}</AppText>
      <ListGroup>
        {passkeys.map((passkey) => (
          <PasskeyRow key={passkey.id} passkey={passkey} />
        ))}
      </ListGroup>
    </>
  );
};

export default PasskeyList;
