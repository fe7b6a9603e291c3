import { zodResolver } from '@hookform/resolvers/zod';
import { emailVerifySchema } from '@inglenook/domain/requestSchemas';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import Banner from '../components/Banner';
import Button from '../components/Button';
import FormField from '../components/FormField';
import InlineError from '../components/InlineError';
import OptionTiles from '../components/OptionTiles';
import Screen from '../components/Screen';
import PasskeySignInButton from '../components/signIn/PasskeySignInButton';
import SignInHero from '../components/signIn/SignInHero';
import { getErrorMessage } from '../helpers/errorMessages';
import { useRequestEmailCode, useSignOutReason } from '../hooks/useSession';
import { colors, spacing } from '../theme';

const signInFormSchema = emailVerifySchema.omit({ code: true });

const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation('signIn');
  const insets = useSafeAreaInsets();
  const signOutReason = useSignOutReason();
  const codeRequest = useRequestEmailCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { accountType: 'home', email: '' },
  });
  const { field: accountTypeField } = useController({ control, name: 'accountType' });

  const handleCodePress = handleSubmit((values) => {
    if (codeRequest.isPending) return;
    codeRequest.mutate(values.email, {
      onSuccess: () => navigation.navigate('SignInCode', values),
    });
  });

  return (
    <Screen backdrop={<View style={[styles.statusBarSky, { height: insets.top }]} />}>
      <SignInHero />
      {signOutReason === 'accountDeleted' && (
        <Banner icon="check-circle-outline" message={t('accountDeleted')} />
      )}
      {signOutReason === 'sessionExpired' && (
        <Banner icon="lock-clock" message={t('errors:unauthorized')} />
      )}
      <View style={styles.accountType}>
        <AppText variant="label">{t('accountType')}</AppText>
        <OptionTiles
          label={t('accountType')}
          options={[
            { value: 'home', label: t('accountTypes.home'), icon: 'home-variant-outline' },
            { value: 'pro', label: t('accountTypes.pro'), icon: 'office-building-outline' },
          ]}
          value={accountTypeField.value}
          onChange={accountTypeField.onChange}
        />
      </View>
      <FormField
        control={control}
        name="email"
        label={t('email')}
        placeholder={t('emailPlaceholder')}
        errorText={t('emailInvalid')}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={handleCodePress}
      />
      {codeRequest.isError && <InlineError message={getErrorMessage(codeRequest.error)} />}
      <View style={styles.actions}>
        <Button
          label={t('requestCode')}
          isLoading={codeRequest.isPending}
          onPress={handleCodePress}
        />
        <PasskeySignInButton />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  statusBarSky: { backgroundColor: colors.dusk.zenith },
  accountType: { gap: spacing.sm, marginBottom: spacing.xs },
  actions: { gap: spacing.md, marginTop: spacing.sm },
});

export default SignInScreen;
