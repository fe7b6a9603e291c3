import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../helpers/errorMessages';
import { useAccount, useUpdateAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useConnection';
import { useDialogs } from '../../hooks/useDialogs';
import { useAddPasskey, useArePasskeysSupported } from '../../hooks/usePasskeys';
import { spacing } from '../../theme';
import Banner from '../Banner';
import Button from '../Button';
import Card from '../Card';
import InlineError from '../InlineError';
import ListRow from '../ListRow';

/** A card for Home, shown until the account has added a passkey or declined to. */
const PasskeyOffer = () => {
  const { t } = useTranslation('passkeys');
  const { showError } = useDialogs();
  const account = useAccount();
  const isSupported = useArePasskeysSupported();
  const isOnline = useIsOnline();
  const addition = useAddPasskey();
  const dismissal = useUpdateAccount();
  useFocusEffect(addition.reset);

  if (addition.data) {
    return (
      <Banner icon="check-circle-outline" title={t('added.title')} message={t('added.message')} />
    );
  }
  if (!isSupported || !account?.isPasskeyOfferPending) return null;

  return (
    <Card style={styles.card}>
      <ListRow icon="key-variant" title={t('offer.title')} subtitle={t('explanation')} />
      {addition.isError && <InlineError message={getErrorMessage(addition.error, 'passkey')} />}
      <View style={styles.actions}>
        <Button
          variant="plain"
          label={t('offer.decline')}
          isDisabled={!isOnline || addition.isPending}
          isLoading={dismissal.isPending}
          onPress={() => dismissal.mutate({ isPasskeyOfferPending: false }, { onError: showError })}
        />
        <Button
          variant="plain"
          label={t('offer.accept')}
          isDisabled={!isOnline}
          isLoading={addition.isPending}
          onPress={() => addition.mutate()}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  actions: {
    columnGap: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
});

export default PasskeyOffer;
