import { FILE_KINDS } from '@dasti/domain/fileAccess';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { findAreaMember, listAreaMemberNames } from '../../functions/src/areas.js';
import { createTestBackend } from '../support/createTestBackend.js';
import { COMMAND_ROWS, EVERYONE, NOBODY } from './commandTable.js';
import { createActiveRecords, createCallers } from './support/accessFixture.js';
import {
  captureSideEffects,
  NO_SIDE_EFFECTS,
  rollBackTransactions,
  routeThroughCallables,
} from './support/backendViews.js';
import { listUploadFields, prepareInput, storeUpload } from './support/prepareInput.js';

/** Any other error would mean that the row's input is wrong, and so proves nothing about access. */
const ACCESS_ERROR_CODES = [
  'not_signed_in',
  'forbidden',
  'not_found',
  'not_approved',
  'account_suspended',
  'account_erased',
  'already_taken',
  'already_verified',
  'role_already_chosen',
  'documents_locked',
  'documents_closed',
  'task_cancelled',
];

let backend;
let records;
let callers;

beforeAll(async () => {
  const fixtureBackend = await createTestBackend();
  backend = routeThroughCallables(rollBackTransactions(fixtureBackend));
  records = await createActiveRecords(fixtureBackend);
  callers = await createCallers(fixtureBackend, records);
});
afterAll(() => backend.close());

function isAllowed({ allowedCallers }, caller) {
  return allowedCallers === EVERYONE || allowedCallers.includes(caller.name);
}

function findAllowedCaller(row) {
  return callers.find((caller) => isAllowed(row, caller));
}

/** Resolves to the `details` of the refusal, or to null when the command succeeds. */
function getRefusal(user, command, input) {
  return backend.call(user, command, input).then(
    () => null,
    (error) => error.details,
  );
}

describe('the table', () => {
  test('has a row for every command', async () => {
    const commandNames = await listAreaMemberNames('commands');
    expect(new Set(COMMAND_ROWS.map(({ command }) => command))).toEqual(new Set(commandNames));
  });

  test('has a row for every kind of file', () => {
    const rows = COMMAND_ROWS.filter(({ command }) => command === 'files.getFileLink');
    expect(new Set(rows.map((row) => row.buildInput(records).kind))).toEqual(new Set(FILE_KINDS));
  });
});

test('captureSideEffects detects the write of a command', async () => {
  const { writtenPaths } = await captureSideEffects(backend, () =>
    backend.call(records.runner, 'account.updatePhone', { phone: '9876543210' }),
  );
  expect(writtenPaths).toContain(`users/${records.runner.id}`);
});

describe('each allowed caller succeeds', () => {
  const rows = COMMAND_ROWS.filter(({ allowedCallers }) => allowedCallers !== NOBODY);

  test.each(rows.map((row) => [row.title, row]))('%s', async (_title, row) => {
    for (const caller of callers.filter((candidate) => isAllowed(row, candidate))) {
      const input = await prepareInput(backend, row, caller);
      expect.soft(await getRefusal(caller.user, row.command, input), caller.name).toBeNull();
    }
  });
});

describe('every other caller is refused without a side effect', () => {
  const rows = COMMAND_ROWS.filter(({ allowedCallers }) => allowedCallers !== EVERYONE);

  test.each(rows.map((row) => [row.title, row]))('%s', async (_title, row) => {
    const refusedCallers = callers.filter((caller) => !isAllowed(row, caller));
    const inputs = await Promise.all(
      refusedCallers.map((caller) => prepareInput(backend, row, caller)),
    );
    const expectRefusal = async ({ name, user }, index) => {
      const refusal = await getRefusal(user, row.command, inputs[index]);
      expect.soft(refusal?.code ?? 'allowed', name).toBeOneOf(ACCESS_ERROR_CODES);
    };

    const sideEffects = await captureSideEffects(backend, () =>
      Promise.all(refusedCallers.map(expectRefusal)),
    );
    expect(sideEffects).toEqual(NO_SIDE_EFFECTS);
  });
});

test("no command claims another user's upload", async () => {
  const uploadId = await storeUpload(backend, records.noRole);
  for (const row of COMMAND_ROWS) {
    for (const field of listUploadFields(row.buildInput(records))) {
      const caller = findAllowedCaller(row);
      const input = { ...(await prepareInput(backend, row, caller)), [field]: uploadId };
      const refusal = await getRefusal(caller.user, row.command, input);
      expect.soft(refusal?.code, `${row.command} ${field}`).toBe('upload_missing');
    }
  }
});

describe('bad input names its field and changes nothing', () => {
  const BAD_VALUES = [{ nested: true }, [[]], '../'.repeat(2000), -1.5];

  test.each([...new Set(COMMAND_ROWS.map(({ command }) => command))])('%s', async (commandName) => {
    const row = COMMAND_ROWS.find(({ command }) => command === commandName);
    const caller = findAllowedCaller(row);
    const input = await prepareInput(backend, row, caller);
    const command = await findAreaMember('commands', commandName);
    const fields = [
      ...Object.keys(command.input.shape),
      ...(command.isPublic ? [] : ['requestId']),
    ];
    const expectRefusal = async (field, value) => {
      const refusal = await getRefusal(caller.user, commandName, { ...input, [field]: value });
      expect.soft(refusal, `${field} = ${JSON.stringify(value).slice(0, 20)}`).toMatchObject({
        code: 'invalid_input',
        field: expect.stringMatching(`^${field}(\\.|$)`),
      });
    };

    const sideEffects = await captureSideEffects(backend, () =>
      Promise.all(
        fields.flatMap((field) => BAD_VALUES.map((value) => expectRefusal(field, value))),
      ),
    );
    expect(sideEffects).toEqual(NO_SIDE_EFFECTS);
  });
});
