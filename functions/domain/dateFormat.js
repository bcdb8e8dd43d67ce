import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';
import { parseISO } from 'date-fns/parseISO';
import { DAY_MS, MINUTE_MS } from './durations.js';
import { toIstDate, toIstTime } from './istDates.js';
import { toAsciiDigits } from './text.js';

const MAX_RELATIVE_DISTANCE_MS = 7 * DAY_MS;

const FORMATS = {
  en: {
    locale: enUS,
    patterns: {
      date: 'd MMM yyyy',
      time: 'h:mm aaa',
      month: 'MMMM yyyy',
      shortMonth: 'MMM',
      weekday: 'EEE',
    },
    relative: { now: 'just now', past: '{distance} ago', future: 'in {distance}' },
  },
  hi: {
    locale: hi,
    patterns: {
      date: 'd MMMM yyyy',
      time: 'BBBB h:mm',
      month: 'MMMM yyyy',
      shortMonth: 'MMM',
      weekday: 'EEE',
    },
    relative: { now: 'अभी', past: '{distance} पहले', future: '{distance} बाद' },
  },
};

/** `isoText` has no offset, so it is parsed and formatted in the same (device) time zone. */
function formatIsoText(isoText, patternName, language = 'en') {
  const { locale, patterns } = FORMATS[language];
  return format(parseISO(isoText), patterns[patternName], { locale });
}

export function formatDate(date, language) {
  return formatIsoText(date, 'date', language);
}

export function formatWeekday(date, language) {
  return formatIsoText(date, 'weekday', language);
}

export function formatMonth(month, language) {
  return formatIsoText(month, 'month', language);
}

export function formatShortMonth(month, language) {
  return formatIsoText(month, 'shortMonth', language);
}

/** Formats 'HH:mm' on a fixed date, because the device's zone may skip that hour on a DST date. */
export function formatTimeOfDay(time, language) {
  return formatIsoText(`2001-01-10T${time}`, 'time', language);
}

export function formatTime(instant, language) {
  return formatTimeOfDay(toIstTime(instant), language);
}

export function formatInstant(instant, language) {
  return `${formatDate(toIstDate(instant), language)}, ${formatTime(instant, language)}`;
}

/** Returns the distance from `now` in words, or the date when it is a week or more away. */
export function formatRelativeTime(instant, now, language = 'en') {
  const { locale, relative } = FORMATS[language];
  const distanceMs = Math.abs(now - instant);
  if (distanceMs < MINUTE_MS) return relative.now;
  if (distanceMs >= MAX_RELATIVE_DISTANCE_MS) return formatDate(toIstDate(instant), language);

  const distance = formatDistanceStrict(distanceMs, 0, { locale, roundingMethod: 'floor' });
  const template = instant < now ? relative.past : relative.future;
  // The Hindi locale writes Devanagari digits; every other number in the app is in ASCII digits.
  return template.replace('{distance}', toAsciiDigits(distance));
}
