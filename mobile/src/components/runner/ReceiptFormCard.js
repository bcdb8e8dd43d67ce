import { toIstDate } from '@dasti/domain/istDates';
import { getServiceCategory } from '@dasti/domain/services';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FileField from '../files/FileField';
import Card from '../ui/Card';
import DateField from '../ui/DateField';
import FormTextField from '../ui/FormTextField';

/** `form` is the useReceiptForm result. */
export default function ReceiptFormCard({ ref, task, form }) {
  const { t } = useTranslation('runner');
  const { control, storageKey } = form;
  const { field: copyReadyDate } = useController({ control, name: 'copyReadyDate' });
  return (
    <Card ref={ref}>
      <FileField label={t('receipt.label')} hint={t('receipt.hint')} storageKey={storageKey} />
      <FormTextField
        control={control}
        name="filingNumber"
        label={t('receipt.filingNumber')}
        optional
      />
      {getServiceCategory(task.service) === 'certifiedCopy' && (
        <DateField
          label={t('receipt.copyReadyDate')}
          hint={t('receipt.copyReadyHint')}
          value={copyReadyDate.value}
          minDate={toIstDate(task.acceptedAt)}
          onChange={copyReadyDate.onChange}
          optional
        />
      )}
    </Card>
  );
}
