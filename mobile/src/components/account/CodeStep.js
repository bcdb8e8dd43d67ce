import { MINUTE_MS } from '@dasti/domain/durations';
import { parseSignInCode } from '@dasti/domain/fields/parseSignInCode';
import { SIGN_IN_CODE_TTL_MS } from '@dasti/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isRetryableError } from '../../api/AppError';
import { useAsyncAction } from '../../hooks/server/useAsyncAction';
import { useVerifyCode } from '../../hooks/account/useVerifyCode';
import { clearCodeRequest, requestSignInCode } from '../../store/signIn';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';
import Stack from '../ui/Stack';
import TextField from '../ui/TextField';
import { useFieldErrorText } from '../../hooks/text/useFieldErrorText';
import BrandCard from './BrandCard';
import ResendCodeButton from './ResendCodeButton';

const LIMIT_ERROR_CODES = ['code_attempts_exhausted', 'sign_in_locked', 'rate_limited'];

export default function CodeStep({ codeRequest: { email, resendAt }, onUseBackupCode }) {
  const { t, i18n } = useTranslation('signIn');
  const getFieldErrorText = useFieldErrorText();
  const [typedCode, setTypedCode] = useState('');
  const [issue, setIssue] = useState(null);
  const [wasResent, setWasResent] = useState(false);
  const verification = useVerifyCode(email);
  const resend = useAsyncAction(requestSignInCode);
  const canRetry = verification.error !== null && isRetryableError(verification.error);
  const offersBackupCode =
    wasResent ||
    [verification, resend].some(({ error }) => LIMIT_ERROR_CODES.includes(error?.code));

  function handleChangeText(text) {
    setTypedCode(text);
    setIssue(null);
    setWasResent(false);
    verification.reset();
    const code = parseSignInCode(text).value;
    // Typing a space after a wrong code must not spend another attempt on it.
    if (code && code !== parseSignInCode(typedCode).value) verification.run(code);
  }

  function handleSubmit() {
    const parsed = parseSignInCode(typedCode);
    if (parsed.issue) setIssue(parsed.issue);
    else if (verification.error?.code !== 'code_incorrect') verification.run(parsed.value);
  }

  async function handleResend() {
    if (!(await resend.run({ email, language: i18n.language }))) return;
    handleChangeText('');
    setWasResent(true);
  }

  return (
    <BrandCard
      title={t('codeTitle')}
      subtitle={t('codeSubtitle', { email, minutes: SIGN_IN_CODE_TTL_MS / MINUTE_MS })}
    >
      {wasResent && <Banner tone="success" message={t('codeResent')} />}
      <TextField
        label={t('codeLabel')}
        hint={t('codeHint')}
        preset="signInCode"
        autoFocus
        value={typedCode}
        error={getFieldErrorText(issue) ?? verification.errorText}
        inputStyle={styles.codeInput}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      <ErrorBanner message={resend.errorText} />
      <Stack gap="xs">
        <Button
          title={canRetry ? t('ui:retry') : t('verifyCode')}
          loading={verification.isPending}
          disabledReason={verification.disabledReason}
          onPress={handleSubmit}
        />
        <ResendCodeButton
          key={resendAt}
          resendAt={resendAt}
          loading={resend.isPending}
          onPress={handleResend}
        />
        {offersBackupCode && (
          <Button
            title={t('useBackupCode')}
            variant="ghost"
            compact
            onPress={() => onUseBackupCode(email)}
          />
        )}
        <Button title={t('changeEmail')} variant="ghost" compact onPress={clearCodeRequest} />
      </Stack>
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  codeInput: { fontSize: 22, fontWeight: '700', letterSpacing: 8, textAlign: 'center' },
});
