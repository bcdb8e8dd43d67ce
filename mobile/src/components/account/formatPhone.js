/** Formats a stored mobile number, such as +919876543210, as +91 98765 43210. */
export function formatPhone(phone) {
  return phone?.replace(/^(\+91)(\d{5})(\d{5})$/, '$1 $2 $3');
}
