import { billingSchema } from '@dasti/domain/accountForms';
import { STATE_CODES, getStateName } from '@dasti/domain/indianStates';
import { MAX_TEXT_LENGTHS } from '@dasti/domain/limits';
import { useTranslation } from 'react-i18next';
import { useCommandForm } from '../../hooks/forms/useCommandForm';
import FormSheet from '../ui/FormSheet';
import FormTextField from '../ui/FormTextField';
import FormSelectField from './FormSelectField';

const DELHI_STATE_CODE = '07';

/** Uses one collator, because Hermes creates a native one for each `localeCompare` call. */
function listStateOptions(language) {
  const collator = new Intl.Collator(language);
  return STATE_CODES.map((code) => ({ value: code, label: getStateName(code, language) })).sort(
    (first, second) => collator.compare(first.label, second.label),
  );
}

export default function BillingSheet({ user, onClose }) {
  const { t, i18n } = useTranslation('account');
  const form = useCommandForm({
    commandName: 'account.updateBilling',
    schema: billingSchema,
    defaultValues: user.billing ?? {
      name: user.fullName ?? '',
      address: '',
      stateCode: DELHI_STATE_CODE,
      gstin: '',
    },
    onSuccess: onClose,
  });
  const { control } = form;

  return (
    <FormSheet
      form={form}
      title={t('billing.title')}
      message={t('billing.message')}
      confirmTitle={t('save')}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" preset="fullName" label={t('billing.name')} />
      <FormTextField
        control={control}
        name="address"
        preset="billingAddress"
        label={t('billing.address')}
        multiline
        maxCount={MAX_TEXT_LENGTHS.billingAddress}
      />
      <FormSelectField
        control={control}
        name="stateCode"
        label={t('billing.state')}
        options={listStateOptions(i18n.language)}
      />
      <FormTextField control={control} name="gstin" label={t('billing.gstin')} optional />
    </FormSheet>
  );
}
