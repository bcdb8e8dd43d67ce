import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Card from '../ui/Card';
import ClosureWarning from './ClosureWarning';
import FilingDateField from './FilingDateField';

export default function FilingDateCard({ control, dateCheck }) {
  const { t } = useTranslation('wizard');
  const { value, onChange } = useController({ control, name: 'filingDate' }).field;
  const openDate = dateCheck.closure && dateCheck.findOpenDate(dateCheck.filingDate);

  return (
    <Card>
      <FilingDateField courtDays={dateCheck} value={value} onChange={onChange} />
      {dateCheck.closure && (
        <ClosureWarning
          dateCheck={dateCheck}
          action={{
            title: t('closure.useDate', { date: openDate }),
            onPress: () => onChange(openDate),
          }}
        />
      )}
    </Card>
  );
}
