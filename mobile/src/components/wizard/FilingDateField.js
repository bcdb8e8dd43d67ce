import { useTranslation } from 'react-i18next';

import { useErrorText } from '../../hooks/text/useErrorText';
import { useFormatters } from '../../hooks/text/useFormatters';
import DateField from '../ui/DateField';

/** `courtDays` is a useCourtDays result. Closed days are marked, but can be chosen. */
export default function FilingDateField({ courtDays, value, onChange }) {
  const { t } = useTranslation('wizard');
  const { formatWeekday } = useFormatters();
  const getErrorText = useErrorText();
  const { today, getClosure, findOpenDate } = courtDays;
  const openDate = findOpenDate(today);

  function getHint() {
    if (openDate !== today)
      return t('filing.nextOpenDay', { weekday: formatWeekday(openDate), date: openDate });
    // Under a closed date, this hint would appear to contradict the closure warning.
    return value !== null && getClosure(value) ? undefined : t('filing.openToday');
  }

  return (
    <DateField
      label={t('filing.date')}
      value={value}
      onChange={onChange}
      minDate={today}
      isDateMarked={getClosure}
      markedLabel={t('filing.closed')}
      hint={getHint()}
      error={value !== null && value < today ? getErrorText('filing_date_passed') : null}
    />
  );
}
