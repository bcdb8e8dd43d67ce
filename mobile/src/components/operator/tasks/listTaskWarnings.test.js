import { getIstInstant } from '@dasti/domain/istDates';

import { listTaskWarnings } from './listTaskWarnings';

const TODAY = '2027-01-12';
const YESTERDAY = '2027-01-11';

test.each([
  [{ status: 'posted', filingDate: TODAY }, ['unaccepted']],
  [{ status: 'at_court', filingDate: TODAY }, []],
  [{ status: 'at_court', filingDate: TODAY, partySuspendedAt: 1 }, ['suspended']],
  [{ status: 'at_court', filingDate: TODAY, isCourtClosed: true }, ['courtClosed']],
  [{ status: 'cancelled', filingDate: TODAY, isCourtClosed: true }, []],
  [{ status: 'on_the_way', filingDate: YESTERDAY }, ['overdue']],
  [{ status: 'submitted', filingDate: YESTERDAY, receiptId: null }, ['voidedReceipts']],
  [{ status: 'submitted', filingDate: YESTERDAY, receiptId: 'receipt-1' }, []],
])('the warnings of %j are %j', (task, expectedKinds) => {
  expect(listTaskWarnings(task, getIstInstant(TODAY))).toEqual(expectedKinds);
});
