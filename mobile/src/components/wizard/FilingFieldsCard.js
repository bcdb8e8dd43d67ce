import { MAX_TEXT_LENGTHS } from '@dasti/domain/limits';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Card from '../ui/Card';
import FormTextField from '../ui/FormTextField';
import ClosureWarning from './ClosureWarning';
import FilingDateField from './FilingDateField';

export default function FilingFieldsCard({ control, dateCheck }) {
  const { t } = useTranslation('wizard');
  const { value: filingDate, onChange: setFilingDate } = useController({
    control,
    name: 'filingDate',
  }).field;
  const openDate = dateCheck.closure && dateCheck.findOpenDate(dateCheck.filingDate);

  return (
    <Card>
      <FilingDateField courtDays={dateCheck} value={filingDate} onChange={setFilingDate} />
      {dateCheck.closure && (
        <ClosureWarning
          dateCheck={dateCheck}
          action={{
            title: t('closure.useDate', { date: openDate }),
            onPress: () => setFilingDate(openDate),
          }}
        />
      )}
      <FormTextField
        control={control}
        name="courtFee"
        preset="rupees"
        label={t('filing.courtFee')}
        hint={t('filing.courtFeeHint')}
        optional
      />
      <FormTextField
        control={control}
        name="instructions"
        label={t('task:case.instructions')}
        hint={t('filing.noPasswords')}
        maxCount={MAX_TEXT_LENGTHS.instructions}
        multiline
        optional
      />
    </Card>
  );
}
