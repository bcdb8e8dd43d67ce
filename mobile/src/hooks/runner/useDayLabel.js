import { addDaysToDate } from '@dasti/domain/istDates';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../text/useFormatters';

/** Returns a function that names a date as "Today", "Tomorrow" or its weekday and date. */
export function useDayLabel(today) {
  const { t } = useTranslation('runner');
  const { formatDate, formatWeekday } = useFormatters();
  return (date) => {
    if (date === today) return t('day.today');
    if (date === addDaysToDate(today, 1)) return t('day.tomorrow');
    return `${formatWeekday(date)}, ${formatDate(date)}`;
  };
}
