import {
  formatDate,
  formatInstant,
  formatMonth,
  formatRelativeTime,
  formatShortMonth,
  formatTime,
  formatWeekday,
} from '@dasti/domain/dateFormat';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns the domain's date formatters, bound to the current language. */
export function useFormatters() {
  const { language } = useTranslation().i18n;
  return useMemo(
    () => ({
      formatDate: (date) => formatDate(date, language),
      formatWeekday: (date) => formatWeekday(date, language),
      formatMonth: (month) => formatMonth(month, language),
      formatShortMonth: (month) => formatShortMonth(month, language),
      formatTime: (instant) => formatTime(instant, language),
      formatInstant: (instant) => formatInstant(instant, language),
      formatRelativeTime: (instant, now) => formatRelativeTime(instant, now, language),
    }),
    [language],
  );
}
