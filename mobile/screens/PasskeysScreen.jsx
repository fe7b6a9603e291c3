import { useTranslation } from 'react-i18next';
import BackHeader from '../components/BackHeader';
import AddPasskeyButton from '../components/passkeys/AddPasskeyButton';
import PasskeyList from '../components/passkeys/PasskeyList';
import Screen from '../components/Screen';
import { usePasskeys } from '../hooks/usePasskeys';

const PasskeysScreen = () => {
  const { t } = useTranslation('passkeys');
  const query = usePasskeys();

  return (
    <Screen
      header={<BackHeader title={t('title')} />}
      footer={<AddPasskeyButton />}
      onRefresh={query.refetch}
    >
      <PasskeyList query={query} />
    </Screen>
  );
};

export default PasskeysScreen;
