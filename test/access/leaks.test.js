import { afterAll, beforeAll, expect, test } from 'vitest';
import { createRunner } from '../../dev/scenarios/people.js';
import { createRulesEnvironment, isPermitted } from '../rules/rulesEnvironment.js';
import { createTestBackend } from '../support/createTestBackend.js';
import { COMMAND_ROWS } from './commandTable.js';
import { createActiveRecords } from './support/accessFixture.js';
import { rollBackTransactions, routeThroughCallables } from './support/backendViews.js';
import { prepareInput } from './support/prepareInput.js';
import { createMarkedTask } from './support/createHistory.js';
import { findMarkedPaths, readAllDocuments } from './support/storedData.js';

let backend;
let records;
let rulesEnvironment;
let acceptingRunner;
let acceptedTask;
let documents;

beforeAll(async () => {
  backend = routeThroughCallables(await createTestBackend());
  records = await createActiveRecords(backend);
  acceptingRunner = await createRunner(backend);
  const { advocate } = records;
  acceptedTask = await createMarkedTask(backend, {
    advocate,
    runner: acceptingRunner,
    status: 'accepted',
  });
  await backend.runJobs();
  documents = await readAllDocuments(backend);
  rulesEnvironment = await createRulesEnvironment(backend);
});
afterAll(() => Promise.all([rulesEnvironment.close(), backend.close()]));

const toEntry = (path, value) => ({ path, text: JSON.stringify(value) });

/** A list can return only documents that a get can, so this covers every query too. */
async function gatherDocuments(user) {
  const db = rulesEnvironment.connect(user);
  const permissions = await Promise.all(
    documents.map(({ path }) => isPermitted(db.doc(path).get())),
  );
  return documents.filter((_document, index) => permissions[index]);
}

/** The reply or error of every command, and the file behind each download link. */
async function gatherReplies(user) {
  const { call } = routeThroughCallables(rollBackTransactions(backend));
  const replies = [];
  for (const row of COMMAND_ROWS) {
    const input = await prepareInput(backend, row, { user, records });
    const reply = await call(user, row.command, input).catch((error) => error);
    const fileText = reply.url && reply.mime ? await (await fetch(reply.url)).text() : null;
    replies.push(toEntry(row.title, { reply, fileText }));
  }
  return replies;
}

function gatherDeliveries({ id, email }) {
  return [
    ...backend.mailer.messages
      .filter(({ to }) => to === email)
      .map((mail) => toEntry('mail', mail)),
    ...backend.notifier.calls
      .filter(({ userId }) => userId === id)
      .map((call) => toEntry(`push ${call.kind}`, call)),
  ];
}

test.each([
  ['courtRunner', 'before acceptance'],
  ['pendingRunner', 'while under review'],
  ['formerRunner', 'after cancellation'],
])('%s gets no marker %s', async (name) => {
  const { advocate, postedTask, [name]: runner } = records;
  const entries = [
    ...(await gatherDocuments(runner)),
    ...(await gatherReplies(runner)),
    ...gatherDeliveries(runner),
  ];

  expect(entries.map(({ path }) => path)).toContain(`tasks/${postedTask.id}`);
  expect(findMarkedPaths(entries, [...advocate.markers, advocate.id])).toEqual([]);
});

test('the same search finds the markers after acceptance, in the accepted task only', async () => {
  const entries = await gatherDocuments(acceptingRunner);
  expect(findMarkedPaths(entries, records.advocate.markers)).toEqual([
    `taskDetails/${acceptedTask.id}`,
    `tasks/${acceptedTask.id}/documents/${acceptedTask.documentId}`,
  ]);
});

test('logs hold no code, token, link, name or case text', async () => {
  const { advocate, runner, signInClient, postedTask } = records;
  const { email } = signInClient;
  const code = signInClient.readCode();
  const { token } = await backend.call(null, 'signIn.verifyCode', { email, code });
  await backend.call(null, 'signIn.requestCode', { email });
  backend.mailer.setFailure(new Error(`550 no mailbox for ${advocate.email}`));
  await createMarkedTask(backend, { advocate, status: 'posted' });
  await backend.runJobs();
  backend.mailer.setFailure(null);

  const logText = JSON.stringify(backend.logs);
  expect(logText).toContain(postedTask.id);
  expect(logText).toContain('Job failed');
  expect(logText).not.toMatch(new RegExp(`\\b${code}\\b`));
  const secrets = [token, email, 'X-Goog-Signature', ...advocate.markers, ...runner.markers];
  expect(secrets.filter((secret) => logText.includes(secret))).toEqual([]);
});
