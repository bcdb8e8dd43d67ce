export const PAISE_PER_RUPEE = 100;

/** Matches each digit that precedes a separator in Indian grouping: 3 digits, then groups of 2. */
const GROUP_END_PATTERN = /\d(?=(?:\d{2})*\d{3}$)/g;

/** Formats integer paise as ₹1,23,456.50. A whole amount has no decimals unless `alwaysShowPaise`. */
export function formatRupees(amountPaise, { alwaysShowPaise = false } = {}) {
  const sign = amountPaise < 0 ? '−' : '';
  const rupees = Math.floor(Math.abs(amountPaise) / PAISE_PER_RUPEE);
  const paise = Math.abs(amountPaise) % PAISE_PER_RUPEE;
  const decimals = paise > 0 || alwaysShowPaise ? `.${String(paise).padStart(2, '0')}` : '';
  return `${sign}₹${String(rupees).replace(GROUP_END_PATTERN, '$&,')}${decimals}`;
}
