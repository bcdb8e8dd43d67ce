import { MAX_TEXT_LENGTHS } from '@dasti/domain/limits';
import { useTranslation } from 'react-i18next';

import FormTextField from '../ui/FormTextField';

export default function ReasonField({ control, hint }) {
  const { t } = useTranslation('operator');
  return (
    <FormTextField
      control={control}
      name="reason"
      label={t('reason.label')}
      hint={hint ?? t('reason.auditHint')}
      maxCount={MAX_TEXT_LENGTHS.reason}
      multiline
    />
  );
}
