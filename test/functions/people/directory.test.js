import { describe, expect, test } from 'vitest';
import { createAdvocate, createOperator, createRunner } from '../../../dev/scenarios/people.js';
import { setUpBackend } from '../../support/setUpFixture.js';
import { readUser } from '../../support/storedRecords.js';

const backend = await setUpBackend();
const operator = await createOperator(backend, { email: 'desk@example.org' });
const advocate = await createAdvocate(backend, {
  fullName: 'Anita Sharma',
  email: 'chamber12@example.com',
  enrolmentId: 'D/567/1998',
});
await createAdvocate(backend, { fullName: 'Vikram Sharma', enrolmentId: 'D/5670/1998' });
const runner = await createRunner(backend, { fullName: 'रवि कुमार', phone: '98765 43210' });

test.each([
  ['sharma', ['Anita Sharma', 'Vikram Sharma']],
  ['  SHARMA ani', ['Anita Sharma']],
  ['कुमार', ['रवि कुमार']],
  ['Chamber12@Example.COM', ['Anita Sharma']],
  ['chamber12', ['Anita Sharma']],
  ['d-567-98', ['Anita Sharma']],
  ['+91 98765-43210', ['रवि कुमार']],
  ['Anita Verma', []],
  [' ', []],
])('findPeople for %j finds %j', async (query, expectedNames) => {
  const { people } = await backend.call(operator, 'people.findPeople', { query });
  expect(people.map(({ fullName }) => fullName).sort()).toEqual(expectedNames);
});

describe('findDuplicates', () => {
  const applicant = { fullName: 'New Applicant', verification: 'pending' };

  async function findDuplicates(user) {
    const { verificationId } = await readUser(backend, user);
    return (await backend.call(operator, 'people.findDuplicates', { verificationId })).duplicates;
  }

  test('reports the account that has the enrolment ID', async () => {
    const user = await createAdvocate(backend, { ...applicant, enrolmentId: 'd 567/98' });
    expect(await findDuplicates(user)).toMatchObject([{ field: 'enrolmentId', id: advocate.id }]);
  });

  test('reports the account that has the phone number', async () => {
    const user = await createRunner(backend, { ...applicant, phone: '09876543210' });
    expect(await findDuplicates(user)).toMatchObject([{ field: 'phone', id: runner.id }]);
  });

  test("does not report the applicant's own account", async () => {
    const user = await createAdvocate(backend, { ...applicant, enrolmentId: 'UP/1/2019' });
    expect(await findDuplicates(user)).toEqual([]);
  });
});
