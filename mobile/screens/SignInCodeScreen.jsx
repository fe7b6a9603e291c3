import { SIGN_IN_CODE_LENGTH } from '@inglenook/domain/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import BackHeader from '../components/BackHeader';
import Button from '../components/Button';
import Screen from '../components/Screen';
import ResendCodeButton from '../components/signIn/ResendCodeButton';
import TextField from '../components/TextField';
import { getErrorMessage } from '../helpers/errorMessages';
import { useVerifyEmailCode } from '../hooks/useSession';
import { colors, fonts, spacing } from '../theme';

// The input has no maxLength, because that would cut a pasted "123 456" before it is cleaned.
function extractCode(text) {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

function isCodeComplete(code) {
  return code.length === SIGN_IN_CODE_LENGTH;
}

const SignInCodeScreen = ({ route }) => {
  const { email, accountType } = route.params;
  const { t } = useTranslation('signIn');
  const [code, setCode] = useState('');
  const verification = useVerifyEmailCode();

  const submitCode = (enteredCode) => {
    if (!isCodeComplete(enteredCode) || verification.isPending) return;
    verification.mutate({ email, accountType, code: enteredCode });
  };

  const handleCodeChange = (text) => {
    const enteredCode = extractCode(text);
    if (enteredCode === code) return;
    setCode(enteredCode);
    if (verification.isError) verification.reset();
    submitCode(enteredCode);
  };

  return (
    <Screen header={<BackHeader title={t('codeTitle')} />}>
      <AppText color={colors.textSecondary} style={styles.instructions}>
        {t('codeSent', { email })}
      </AppText>
      <TextField
        label={t('code')}
        hint={t('codeHint')}
        error={verification.isError ? getErrorMessage(verification.error) : undefined}
        value={code}
        onChangeText={handleCodeChange}
        autoComplete="one-time-code"
        autoFocus
        inputMode="numeric"
        maxFontSizeMultiplier={1.2}
        style={styles.codeInput}
      />
      <Button
        label={t('submit')}
        isDisabled={!isCodeComplete(code)}
        isLoading={verification.isPending}
        onPress={() => submitCode(code)}
      />
      <ResendCodeButton email={email} onSent={() => handleCodeChange('')} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  instructions: { marginVertical: spacing.sm },
  codeInput: {
    fontFamily: fonts.bold,
    fontSize: 32,
    letterSpacing: 10,
    minHeight: 72,
    textAlign: 'center',
  },
});

export default SignInCodeScreen;
