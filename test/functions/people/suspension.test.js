import { beforeEach, expect, test } from 'vitest';
import { createAdvocate, createRunner } from '../../../dev/scenarios/people.js';
import { createTaskInStatus, readTask, runTaskCommand } from '../../../dev/scenarios/tasks.js';
import { loadCaller } from '../../../functions/src/core/loadCaller.js';
import { readRecords } from '../../../functions/src/core/records.js';
import { acceptTask } from '../../../functions/src/tasks/acceptTask.js';
import { setUpFixture } from '../../support/setUpFixture.js';

const { backend, operator } = await setUpFixture();
let advocate;
let runner;
let task;

beforeEach(async () => {
  advocate = await createAdvocate(backend);
  runner = await createRunner(backend);
  task = await createTaskInStatus(backend, { advocate, runner, status: 'accepted' });
});

const suspendUser = ({ id }) =>
  backend.call(operator, 'people.suspendUser', { userId: id, reason: 'Forged receipt.' });
const restoreUser = ({ id }) => backend.call(operator, 'people.restoreUser', { userId: id });
const markOnTheWay = () =>
  runTaskCommand(backend, runner, 'tasks.markOnTheWay', { taskId: task.id });
const readFlag = async ({ id }) => (await readTask(backend, id)).partySuspendedAt;

test('suspension refuses the next request made with the same token', async () => {
  await suspendUser(runner);
  await expect(markOnTheWay()).rejects.toMatchObject({ code: 'account_suspended' });
});

test('suspension flags active tasks and no ended task', async () => {
  const doneTask = await createTaskInStatus(backend, { advocate, runner, status: 'done' });
  await suspendUser(advocate);

  expect(await readFlag(task)).toBe(backend.clock.now());
  expect(await readFlag(doneTask)).toBeNull();
});

test('an acceptance that was in flight at the suspension is refused', async () => {
  const postedTask = await createTaskInStatus(backend, { advocate, status: 'posted' });
  const token = { role: 'runner', firebase: { sign_in_provider: 'custom' } };
  const caller = await loadCaller(backend.db, { uid: runner.id, token }, acceptTask);
  await suspendUser(runner);

  await expect(
    acceptTask.run({ ...backend, ...caller }, { taskId: postedTask.id }),
  ).rejects.toMatchObject({ code: 'account_suspended' });
});

test('a restored runner continues the unflagged task', async () => {
  await suspendUser(runner);
  await restoreUser(runner);
  expect(await markOnTheWay()).toMatchObject({ status: 'on_the_way', partySuspendedAt: null });
});

test('a task stays flagged while its other party is suspended', async () => {
  await suspendUser(runner);
  await suspendUser(advocate);
  await restoreUser(runner);
  expect(await readFlag(task)).toBe(backend.clock.now());
});

test('a repeated suspension writes one audit entry', async () => {
  await suspendUser(runner);
  await suspendUser(runner);

  const entries = await readRecords(
    backend.db.collection('auditLog').where('userId', '==', runner.id),
  );
  expect(entries.filter(({ action }) => action === 'suspendUser')).toMatchObject([
    { operatorId: operator.id, reason: 'Forged receipt.' },
  ]);
});

test('an operator cannot suspend their own account', async () => {
  await expect(suspendUser(operator)).rejects.toMatchObject({ code: 'own_account' });
});
