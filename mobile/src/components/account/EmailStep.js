import { parseEmail } from '@dasti/domain/fields/parseEmail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/server/useAsyncAction';
import { requestSignInCode } from '../../store/signIn';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';
import TextField from '../ui/TextField';
import { useFieldErrorText } from '../../hooks/text/useFieldErrorText';
import BrandCard from './BrandCard';

export default function EmailStep({ typedEmail, onChangeEmail, onUseBackupCode }) {
  const { t, i18n } = useTranslation('signIn');
  const getFieldErrorText = useFieldErrorText();
  const [issue, setIssue] = useState(null);
  const request = useAsyncAction(requestSignInCode);
  const parsed = parseEmail(typedEmail);

  function handleChangeText(text) {
    setIssue(null);
    onChangeEmail(text);
  }

  function handleSubmit() {
    if (parsed.issue) setIssue(parsed.issue);
    else request.run({ email: parsed.value, language: i18n.language });
  }

  return (
    <BrandCard title={t('title')} subtitle={t('subtitle')}>
      <TextField
        label={t('emailLabel')}
        placeholder="name@example.com"
        preset="email"
        icon="mail-outline"
        enterKeyHint="send"
        value={typedEmail}
        error={getFieldErrorText(issue)}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      <ErrorBanner message={request.errorText} />
      <Button
        title={t('sendCode')}
        loading={request.isPending}
        disabledReason={request.disabledReason}
        onPress={handleSubmit}
      />
      {request.error?.code === 'rate_limited' && !parsed.issue && (
        <Button
          title={t('useBackupCode')}
          variant="ghost"
          compact
          onPress={() => onUseBackupCode(parsed.value)}
        />
      )}
    </BrandCard>
  );
}
