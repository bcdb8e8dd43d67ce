import { createIdentifierField } from './createField.js';

const TIME_PATTERN = /^(\d{1,2})(?:[:. ]?([0-5]\d))? ?(?:([ap])\.? ?m\.?|hrs?\.?)?$/;

/** An unpadded hour below this, as in "3:30", more often means the afternoon than the morning. */
const FIRST_MORNING_HOUR = 8;

/** Parses a 12-hour or 24-hour time to 'HH:mm'. */
export const timeOfDay = createIdentifierField((text, reject) => {
  const match = text.toLowerCase().match(TIME_PATTERN);
  if (!match) return reject('time_invalid');

  const [, hourText, minuteText = '00', meridiem] = match;
  const typedHour = Number(hourText);
  const isHourValid = meridiem ? typedHour >= 1 && typedHour <= 12 : typedHour <= 23;
  if (!isHourValid) return reject('time_invalid');
  if (!meridiem && hourText.length === 1 && typedHour < FIRST_MORNING_HOUR) {
    return reject('time_ambiguous');
  }

  const meridiemOffset = meridiem === 'p' ? 12 : 0;
  const hour = meridiem ? (typedHour % 12) + meridiemOffset : typedHour;
  return `${String(hour).padStart(2, '0')}:${minuteText}`;
});
