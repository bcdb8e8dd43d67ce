// Dates are 'YYYY-MM-DD', months 'YYYY-MM', times 'HH:mm' and instants epoch milliseconds.
// IST has a fixed offset, so no result depends on the device's time zone or its Intl data.
import { DAY_MS, MINUTE_MS } from './durations.js';

const IST_OFFSET_MS = 330 * MINUTE_MS;

function toIstIsoString(instant) {
  return new Date(instant + IST_OFFSET_MS).toISOString();
}

export function toIstDate(instant) {
  return toIstIsoString(instant).slice(0, 10);
}

export function toIstMonth(instant) {
  return toIstIsoString(instant).slice(0, 7);
}

export function toIstYear(instant) {
  return Number(toIstIsoString(instant).slice(0, 4));
}

export function toIstTime(instant) {
  return toIstIsoString(instant).slice(11, 16);
}

export function getIstInstant(date, time = '00:00') {
  return Date.parse(`${date}T${time}:00Z`) - IST_OFFSET_MS;
}

export function addDaysToDate(date, dayCount) {
  return toIstDate(getIstInstant(date) + dayCount * DAY_MS);
}

export function addMonthsToMonth(month, monthCount) {
  const [year, monthNumber] = month.split('-').map(Number);
  return toIstMonth(Date.UTC(year, monthNumber - 1 + monthCount));
}
