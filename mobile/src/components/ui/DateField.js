import { formatDate } from '@dasti/domain/dateFormat';
import { toIstDate } from '@dasti/domain/istDates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { getServerNow } from '../../store/serverClock';
import Button from './Button';
import Field, { fieldStyles } from './Field';
import Icon from './Icon';
import MonthCalendar from './MonthCalendar';
import Sheet from './Sheet';
import Text from './Text';
import Touchable from './Touchable';

/** `value` is a 'YYYY-MM-DD' date or null. Dates for which `isDateMarked` is true stay selectable. */
export default function DateField({
  label,
  value,
  onChange,
  initialDate,
  error,
  hint,
  optional,
  ...calendarProps
}) {
  const { t, i18n } = useTranslation('ui');
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value ? formatDate(value, i18n.language) : t('chooseDate');

  function openCalendar() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectDate(date) {
    setIsOpen(false);
    onChange(date);
  }

  const clearButton = (
    <Button title={t('clearDate')} variant="ghost" onPress={() => selectDate(null)} />
  );
  return (
    <Field label={label} error={error} hint={hint} optional={optional}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={openCalendar}
        style={[fieldStyles.control, error && fieldStyles.invalid]}
      >
        <Icon name="calendar-outline" style={fieldStyles.leadingIcon} />
        <Text color={value ? 'text' : 'textSecondary'} style={styles.value}>
          {valueText}
        </Text>
      </Touchable>
      <Sheet
        visible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
        footer={optional && value ? clearButton : null}
      >
        <MonthCalendar
          value={value}
          initialDate={value || initialDate || toIstDate(getServerNow())}
          onChange={selectDate}
          {...calendarProps}
        />
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { padding: spacing.md, fontSize: 16 },
});
