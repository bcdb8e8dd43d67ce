import { billingSchema } from '@dasti/domain/accountForms';
import { STATE_CODES, getStateName } from '@dasti/domain/indianStates';
import { MAX_TEXT_LENGTHS } from '@dasti/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../ui/Card';
import Detail from '../ui/Detail';
import FormTextField from '../ui/FormTextField';
import InfoRow from '../ui/InfoRow';
import CommandFormSheet from './CommandFormSheet';
import FormSelectField from './FormSelectField';

const DELHI_STATE_CODE = '07';

export default function BillingCard({ user }) {
  const { t, i18n } = useTranslation('account');
  const [isEditing, setIsEditing] = useState(false);
  const { billing } = user;
  const stateOptions = STATE_CODES.map((code) => ({
    value: code,
    label: getStateName(code, i18n.language),
  })).sort((first, second) => first.label.localeCompare(second.label));

  return (
    <Card title={t('billing.title')}>
      {billing && (
        <>
          <Detail label={t('billing.name')} value={billing.name} />
          <Detail label={t('billing.address')} value={billing.address} />
          <Detail
            label={t('billing.state')}
            value={getStateName(billing.stateCode, i18n.language)}
          />
          <Detail label={t('billing.gstin')} value={billing.gstin} />
        </>
      )}
      <InfoRow
        icon="receipt-outline"
        label={t(billing ? 'billing.edit' : 'billing.add')}
        description={t('billing.description')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <CommandFormSheet
          title={t('billing.title')}
          message={t('billing.message')}
          commandName="account.updateBilling"
          schema={billingSchema}
          defaultValues={
            billing ?? {
              name: user.fullName ?? '',
              address: '',
              stateCode: DELHI_STATE_CODE,
              gstin: '',
            }
          }
          onClose={() => setIsEditing(false)}
        >
          {(control) => (
            <>
              <FormTextField
                control={control}
                name="name"
                preset="fullName"
                label={t('billing.name')}
              />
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
                options={stateOptions}
              />
              <FormTextField control={control} name="gstin" label={t('billing.gstin')} optional />
            </>
          )}
        </CommandFormSheet>
      )}
    </Card>
  );
}
