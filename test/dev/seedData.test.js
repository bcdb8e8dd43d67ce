import { getIstInstant } from '@dasti/domain/istDates';
import { expect, onTestFinished, test } from 'vitest';
import { seedData } from '../../dev/seedData.js';
import { createTestBackend } from '../support/createTestBackend.js';
import { findRecords } from '../support/storedRecords.js';

// At each of these times, one sample task is posted before midnight and accepted after it.
test.each(['00:50', '19:50', '23:50'])('a seed at %s IST creates every task', async (timeOfDay) => {
  const backend = await createTestBackend();
  onTestFinished(backend.close);

  await seedData(backend, () => getIstInstant('2027-01-14', timeOfDay));

  const statuses = (await findRecords(backend, 'tasks')).map(({ status }) => status);
  expect(statuses.sort()).toEqual(['cancelled', 'done', 'on_the_way', 'posted', 'submitted']);
});
