import { expect, test } from 'vitest';
import { setUpFixture } from '../../support/setUpFixture.js';

const fixture = await setUpFixture();
const FEE = { code: 'PF', baseFeePaise: 450_00, runnerPayoutPaise: 450_00, active: true };

const setServiceFee = (input) => fixture.callAsOperator('fees.setServiceFee', { ...FEE, ...input });

test('stores a fee with an audit entry', async () => {
  await setServiceFee();
  expect(await fixture.readRecord('serviceTypes/PF')).toMatchObject(FEE);
  expect(await fixture.findRecords('auditLog', { details: FEE })).toMatchObject([
    { action: 'setServiceFee', operatorId: fixture.operator.id },
  ]);
});

test('stores a service without a price as inactive', async () => {
  await setServiceFee({ baseFeePaise: 0, runnerPayoutPaise: 0 });
  expect((await fixture.readRecord('serviceTypes/PF')).active).toBe(false);
});

test('refuses a fee that was edited from an outdated version', async () => {
  const { version = 0 } = await fixture.readRecord('serviceTypes/PF');
  await setServiceFee({ version, baseFeePaise: 600_00 });
  await expect(setServiceFee({ version })).rejects.toMatchObject({ code: 'record_changed' });
});

test('refuses a payout above the base fee', async () => {
  await expect(setServiceFee({ runnerPayoutPaise: 451_00 })).rejects.toMatchObject({
    code: 'payout_exceeds_fee',
  });
});

test.each([
  [500_50, 'amount_not_whole'],
  [-100, 'invalid'],
  ['500', 'invalid'],
  [1e12, 'amount_too_large'],
])('refuses baseFeePaise %j as %s', async (baseFeePaise, cause) => {
  await expect(setServiceFee({ baseFeePaise })).rejects.toMatchObject({
    code: 'invalid_input',
    details: { field: 'baseFeePaise', cause },
  });
});

test('applies a changed court fee cap to new drafts', async () => {
  await fixture.callAsOperator('fees.setCourtFeeCap', { courtFeeCapPaise: 100_00 });
  await expect(fixture.createTask('draft', { courtFeePaise: 100_01 })).rejects.toMatchObject({
    code: 'court_fee_too_high',
  });
});
