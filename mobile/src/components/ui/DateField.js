import { formatDate } from '@dasti/domain/dateFormat';
import { toIstDate } from '@dasti/domain/istDates';
import { useTranslation } from 'react-i18next';

import { getServerNow } from '../../store/serverClock';
import MonthCalendar from './MonthCalendar';
import SheetField from './SheetField';

/** `value` is a 'YYYY-MM-DD' date or null. Dates for which `isDateMarked` is true stay selectable. */
export default function DateField({
  label,
  value,
  onChange,
  error,
  hint,
  optional,
  ...calendarProps
}) {
  const { t, i18n } = useTranslation('ui');
  return (
    <SheetField
      label={label}
      icon="calendar-outline"
      valueText={value && formatDate(value, i18n.language)}
      placeholder={t('chooseDate')}
      clearTitle={optional && value ? t('clearDate') : null}
      error={error}
      hint={hint}
      optional={optional}
      onChange={onChange}
    >
      {(selectDate) => (
        <MonthCalendar
          value={value}
          initialDate={value || toIstDate(getServerNow())}
          onChange={selectDate}
          {...calendarProps}
        />
      )}
    </SheetField>
  );
}
