const TITLE_PATTERN = /^(mr|mrs|ms|dr|sh|shri|sri|smt|km|श्री|श्रीमती|कुमारी)\.?$/i;
const INITIALS_PATTERN = /^(\p{L}\p{M}*\.)+\p{L}?$|^[a-z]$/iu;

/** The first word of `fullName` that is neither a title nor initials: "Sh. R.K. Mohan Lal" → "Mohan". */
export function getFirstName(fullName) {
  const words = fullName.split(' ').filter((word) => !TITLE_PATTERN.test(word));
  // The last of several words is the family name, which the advocate is not shown.
  const givenWords = words.slice(0, Math.max(words.length - 1, 1));
  return givenWords.find((word) => !INITIALS_PATTERN.test(word)) ?? givenWords.join(' ');
}
