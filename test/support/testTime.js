/**
 * Monday 7 January 2036, 09:00 IST. It lies in the future because the storage SDK refuses to sign a
 * link whose expiry is earlier than the system time.
 */
export const TEST_START_AT = Date.parse('2036-01-07T09:00:00+05:30');
