/** Monday 11 January 2027, 09:00 IST: the server time at the start of every test. */
export const TEST_START_AT = Date.parse('2027-01-11T09:00:00+05:30');
