import { mkdtemp, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { DEDICATED_CALLABLES, GROUPED_CALLABLES } from '@dasti/domain/callables';
import { SECOND_MS } from '@dasti/domain/durations';
import { execa } from 'execa';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { seedFees } from '../../dev/scenarios/fees.js';
import { createAdvocate } from '../../dev/scenarios/people.js';
import { createDraft } from '../../dev/scenarios/tasks.js';
import { JOB_LEASE_MS } from '../../functions/src/core/operations.js';
import { createTestBackend } from '../support/createTestBackend.js';
import { copyFunctions } from './copyFunctions.js';
import { VALID_ENVIRONMENT } from './validEnvironment.js';

const DISCOVERY_SCRIPT_PATH = 'node_modules/firebase-functions/lib/bin/firebase-functions.js';

const CREATE_PAYMENT_SCRIPT = `
  import { createPayment } from './dist/index.js';
  const request = { ...JSON.parse(process.env.REQUEST), rawRequest: { rawBody: '', headers: {} } };
  await createPayment.run(request).catch((error) => console.log(JSON.stringify(error)));
`;

let copyDirectory;

function runInCopy(command, args, env) {
  return execa(command, args, { cwd: copyDirectory, env });
}

function runInstance(script, environment) {
  return runInCopy(process.execPath, ['--input-type=module', '--eval', script], {
    ...VALID_ENVIRONMENT,
    FUNCTION_TARGET: 'createPayment',
    ...environment,
  });
}

beforeAll(async () => {
  copyDirectory = await mkdtemp(path.join(os.tmpdir(), 'dasti-functions-'));
  copyFunctions(copyDirectory);
  await runInCopy('npm', ['run', 'prepare', '--no-update-notifier']);
});

afterAll(() => rm(copyDirectory, { recursive: true }));

test('npm accepts the lock file as complete', async () => {
  const args = [
    'ls',
    '--all',
    '--package-lock-only',
    '--json',
    '--offline',
    '--no-update-notifier',
  ];

  const { stdout } = await runInCopy('npm', args);

  expect(JSON.parse(stdout)).not.toHaveProperty('problems');
});

describe('the manifest that the CLI reads without any setting', () => {
  let endpoints;

  beforeAll(async () => {
    const manifestPath = path.join(copyDirectory, 'manifest.json');
    await runInCopy(process.execPath, [DISCOVERY_SCRIPT_PATH, '.'], {
      GCLOUD_PROJECT: 'demo-production',
      FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath,
    });
    ({ endpoints } = JSON.parse(await readFile(manifestPath, 'utf8')));
  });

  test('lists every function', () => {
    const callableNames = Object.keys({ ...DEDICATED_CALLABLES, ...GROUPED_CALLABLES });

    expect(Object.keys(endpoints).sort()).toEqual(
      [...callableNames, 'gatewayWebhook', 'health', 'processOperation', 'sweep'].sort(),
    );
  });

  test('puts every function in Mumbai, with the secrets', () => {
    for (const endpoint of Object.values(endpoints)) {
      expect(endpoint).toMatchObject({
        region: ['asia-south1'],
        secretEnvironmentVariables: [{ key: 'SIGN_IN_CODE_SECRET' }, { key: 'SMTP_PASSWORD' }],
      });
    }
  });

  test('schedules the sweep', () => {
    expect(endpoints.sweep.scheduleTrigger.schedule).toBe('every 5 minutes');
  });

  test('ends processOperation before the sweep may take over its jobs', () => {
    expect(endpoints.processOperation.timeoutSeconds * SECOND_MS).toBeLessThan(JOB_LEASE_MS);
  });
});

test('an instance with a missing setting stops at start and names it', async () => {
  await expect(runInstance("import './dist/index.js'", { SMTP_HOST: '' })).rejects.toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Invalid settings: SMTP_HOST is missing.'),
  });
});

test('with no gateway, createPayment refuses plainly and records no payment', async () => {
  const backend = await createTestBackend({ now: Date.now() });
  onTestFinished(backend.close);
  await seedFees(backend);
  const advocate = await createAdvocate(backend);
  const task = await createDraft(backend, { advocate });
  const request = {
    data: { taskId: task.id, expectedTotalPaise: 389_40 },
    auth: {
      uid: advocate.id,
      token: { role: 'advocate', firebase: { sign_in_provider: 'custom' } },
    },
  };

  const { stdout } = await runInstance(CREATE_PAYMENT_SCRIPT, {
    GCLOUD_PROJECT: backend.projectId,
    REQUEST: JSON.stringify(request),
  });

  expect(JSON.parse(stdout.split('\n').at(-1)).details).toEqual({ code: 'payments_unavailable' });
  expect((await backend.db.collection('payments').get()).size).toBe(0);
});
