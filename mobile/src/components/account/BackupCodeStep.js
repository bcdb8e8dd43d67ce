import { parseBackupCode } from '@dasti/domain/fields/parseSignInCode';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVerifyCode } from '../../hooks/account/useVerifyCode';
import { useFieldErrorText } from '../../hooks/text/useFieldErrorText';
import Button from '../ui/Button';
import Stack from '../ui/Stack';
import TextField from '../ui/TextField';
import BrandCard from './BrandCard';

export default function BackupCodeStep({ email, onClose }) {
  const { t } = useTranslation('signIn');
  const getFieldErrorText = useFieldErrorText();
  const [typedCode, setTypedCode] = useState('');
  const [issue, setIssue] = useState(null);
  const verification = useVerifyCode(email);

  function handleChangeText(text) {
    setTypedCode(text);
    setIssue(null);
    verification.reset();
  }

  function handleSubmit() {
    const parsed = parseBackupCode(typedCode);
    if (parsed.issue) setIssue(parsed.issue);
    else verification.run(parsed.value);
  }

  return (
    <BrandCard title={t('backupTitle')} subtitle={t('backupSubtitle', { email })}>
      <TextField
        label={t('backupLabel')}
        preset="signInCode"
        autoComplete="off"
        autoFocus
        value={typedCode}
        error={getFieldErrorText(issue) ?? verification.errorText}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
      />
      <Stack gap="xs">
        <Button
          title={t('verifyCode')}
          loading={verification.isPending}
          disabledReason={verification.disabledReason}
          onPress={handleSubmit}
        />
        <Button title={t('closeBackupCode')} variant="ghost" compact onPress={onClose} />
      </Stack>
    </BrandCard>
  );
}
