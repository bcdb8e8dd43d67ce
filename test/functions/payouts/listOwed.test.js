import { expect, test } from 'vitest';
import { setUpFixture } from '../../support/setUpFixture.js';

const fixture = await setUpFixture();

test('pages through runners whose lines are in either collection', async () => {
  const { db } = fixture.backend;
  const task = await fixture.createTask('done');
  const line = await fixture.readRecord(`earnings/${task.id}`);
  const copiedRunnerIds = Array.from({ length: 24 }, (_, index) => `runner${index}`);
  const batch = db.batch();
  copiedRunnerIds.forEach((runnerId, index) => {
    batch.set(db.doc(`users/${runnerId}`), { fullName: runnerId, state: 'active' });
    batch.set(db.collection(index % 2 ? 'earnings' : 'adjustments').doc(), { ...line, runnerId });
  });
  await batch.commit();

  const firstPage = await fixture.callAsOperator('payouts.listOwed');
  const lastPage = await fixture.callAsOperator('payouts.listOwed', {
    cursor: firstPage.nextCursor,
  });

  expect([...firstPage.runners, ...lastPage.runners].map(({ runnerId }) => runnerId)).toEqual(
    [...copiedRunnerIds, fixture.runner.id].sort(),
  );
  expect(lastPage.nextCursor).toBeNull();
});
