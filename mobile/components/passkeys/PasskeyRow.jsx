import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useConnection';
import { useDialogs } from '../../hooks/useDialogs';
import { useFormatters } from '../../hooks/useFormatters';
import { useRemovePasskey } from '../../hooks/usePasskeys';
import { colors } from '../../theme';
import Hint from '../Hint';
import IconButton from '../IconButton';
import ListRow from '../ListRow';

const PasskeyRow = ({ passkey }) => {
  const { t } = useTranslation('passkeys');
  const { formatDate } = useFormatters();
  const { requestConfirmation, showError } = useDialogs();
  const isOnline = useIsOnline();
  const removal = useRemovePasskey();
  const name = passkey.providerName ?? t('defaultName');
  const creationDate = formatDate(passkey.createdAt, 'fullDate');

  const handleRemovePress = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('removal.title'),
      message: t('removal.message'),
      confirmLabel: t('removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(passkey.id, { onError: showError });
  };

  return (
    <ListRow
      icon="key-variant"
      title={name}
      subtitle={t('addedOn', { date: creationDate })}
      trailing={
        <IconButton
          icon="trash-can-outline"
          color={colors.textSecondary}
          label={t('removal.button', { name, date: creationDate })}
          isDisabled={!isOnline || removal.isPending}
          onPress={handleRemovePress}
        />
      }
    >
      <Hint>
        {passkey.lastUsedAt
          ? t('lastUsedOn', { date: formatDate(passkey.lastUsedAt, 'fullDate') })
          : t('neverUsed')}
      </Hint>
    </ListRow>
  );
};

export default PasskeyRow;
