import { phoneSchema } from '@dasti/domain/accountForms';
import { useTranslation } from 'react-i18next';
import { useCommandForm } from '../../hooks/forms/useCommandForm';
import FormSheet from '../ui/FormSheet';
import FormTextField from '../ui/FormTextField';
import { formatPhone } from './formatPhone';

export default function PhoneSheet({ phone, onClose }) {
  const { t } = useTranslation('account');
  const form = useCommandForm({
    commandName: 'account.updatePhone',
    schema: phoneSchema,
    defaultValues: { phone: formatPhone(phone) },
    onSuccess: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('profile.changePhone')}
      confirmTitle={t('save')}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="phone"
        label={t('labels.phone')}
        hint={t('hints.phone')}
      />
    </FormSheet>
  );
}
