import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_SITE_NAME_LENGTH } from '@inglenook/domain/limits';
import { existingSitePairingSchema, newSitePairingSchema } from '@inglenook/domain/requestSchemas';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BackHeader from '../components/BackHeader';
import Button from '../components/Button';
import FormField from '../components/FormField';
import InlineError from '../components/InlineError';
import PairingInstructions from '../components/pairing/PairingInstructions';
import Screen from '../components/Screen';
import { getErrorMessage } from '../helpers/errorMessages';
import moment from '../helpers/moment';
import { usePairBridge } from '../hooks/useBridges';
import { useIsOnline } from '../hooks/useConnection';
import { spacing } from '../theme';

/** With the `siteId` parameter the bridge joins that site; without it a site is created. */
const AddBridgeScreen = ({ navigation, route }) => {
  const siteId = route.params?.siteId;
  const isNewSite = !siteId;
  const { t } = useTranslation('pairing');
  const isOnline = useIsOnline();
  const pairing = usePairBridge();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(isNewSite ? newSitePairingSchema : existingSitePairingSchema),
    defaultValues: { bridgeId: '', siteId, siteName: '', timezone: moment.tz.guess() },
  });

  const handlePaired = (bridge) => {
    if (bridge.usable) navigation.popTo('Home');
    else navigation.replace('BridgeUpdate', { bridgeId: bridge.id });
  };

  const handlePairPress = handleSubmit((values) => {
    if (!pairing.isPending) pairing.mutate(values, { onSuccess: handlePaired });
  });

  const footer = (
    <>
      {pairing.isError && <InlineError message={getErrorMessage(pairing.error, 'pairing')} />}
      <Button
        label={t('pair')}
        isDisabled={!isOnline}
        isLoading={pairing.isPending}
        onPress={handlePairPress}
      />
    </>
  );

  return (
    <Screen header={<BackHeader title={t('title')} subtitle={t('firstStep')} />} footer={footer}>
      <View style={styles.fields}>
        <FormField
          control={control}
          name="bridgeId"
          label={t('bridgeId')}
          placeholder={t('bridgeIdPlaceholder')}
          hint={t('bridgeIdHint')}
          errorText={t('bridgeIdInvalid')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint={isNewSite ? 'next' : 'done'}
          submitBehavior="submit"
          onSubmitEditing={isNewSite ? () => setFocus('siteName') : handlePairPress}
        />
        {isNewSite && (
          <FormField
            control={control}
            name="siteName"
            label={t('siteName')}
            placeholder={t('siteNamePlaceholder')}
            errorText={t('siteNameInvalid', { maxLength: MAX_SITE_NAME_LENGTH })}
            autoCapitalize="words"
            enterKeyHint="done"
            onSubmitEditing={handlePairPress}
          />
        )}
      </View>
      <PairingInstructions />
    </Screen>
  );
};

const styles = StyleSheet.create({
  fields: { gap: spacing.xl, paddingVertical: spacing.md },
});

export default AddBridgeScreen;
