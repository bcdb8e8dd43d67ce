import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { HOUR_MS } from '@dasti/domain/durations';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { DEV_PROJECT_ID, getPorts, getUrls, LOOPBACK_HOST } from '../../dev/addresses.js';
import { resolveFromRoot } from '../../dev/stack/paths.js';
import { findBusyPort, reservePortBlock } from '../../dev/stack/ports.js';
import { startProcess } from '../../dev/stack/startProcess.js';
import { callStandIn } from '../../dev/stand-ins/devPage/callStandIn.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import { readRecords } from '../../functions/src/core/records.js';

const TWO_STARTS_TIMEOUT_MS = 400_000;
const STOP_TIMEOUT_MS = 30_000;

const basePort = await reservePortBlock();
const urls = getUrls({ host: LOOPBACK_HOST, basePort });
const dataDirectory = await mkdtemp(path.join(os.tmpdir(), 'dasti-dev-'));
vi.stubEnv('FIRESTORE_EMULATOR_HOST', `${LOOPBACK_HOST}:${getPorts(basePort).firestore}`);
const app = initializeApp({ projectId: DEV_PROJECT_ID }, 'restart');
const db = getFirestore(app);
let devProcess;
let tasksBeforeStop;

function startDev() {
  const args = ['dev/start.js', '--port', String(basePort), '--data-directory', dataDirectory];
  devProcess = startProcess(process.execPath, args, {
    cwd: resolveFromRoot('.'),
    readyPattern: /Dasti is running/,
  });
  return devProcess.ready;
}

/** Fails if a server outlives Ctrl-C. The Firebase CLI can exit while its JVM is still stopping. */
async function stopDev() {
  await devProcess.stop();
  await vi.waitFor(async () => expect(await findBusyPort(basePort)).toBeNull(), STOP_TIMEOUT_MS);
}

function readTaskReferences() {
  return readRecords(db.collection('taskDetails').select('reference'));
}

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

async function callFunction(name, data, headers) {
  return (await postJson(`${urls.functions}/${name}`, { data }, headers)).result;
}

/** Resolves to the request headers of the signed-in user. */
async function signIn(email) {
  await callFunction('requestCode', { email });
  const { messages } = await callStandIn(urls.devPage, 'devPage/getState');
  const codeMessage = messages.findLast(({ subject }) => subject.includes('sign-in code'));
  const [code] = codeMessage.text.match(/\d{6}/);
  const { token } = await callFunction('verifyCode', { email, code });
  const { idToken } = await postJson(
    `${urls.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=emulator`,
    { token },
  );
  return { Authorization: `Bearer ${idToken}` };
}

beforeAll(async () => {
  await startDev();
  await callStandIn(urls.devPage, 'devPage/advanceClock', HOUR_MS);
  tasksBeforeStop = await readTaskReferences();
  await stopDev();
  await startDev();
}, TWO_STARTS_TIMEOUT_MS);

afterAll(async () => {
  vi.unstubAllEnvs();
  await deleteApp(app);
  await devProcess.stop();
  await rm(dataDirectory, { recursive: true });
});

describe('after a restart', () => {
  test('Expo serves the app', async () => {
    const response = await fetch(urls.app);

    expect(await response.text()).toContain('<title>Dasti</title>');
  });

  test('every test login exists once', async () => {
    const listEmails = (accounts) => accounts.map(({ email }) => email).sort();

    expect(listEmails(await readRecords(db.collection('users')))).toEqual(
      listEmails(Object.values(TEST_LOGINS)),
    );
  });

  test('the five seeded tasks are the same ones', async () => {
    expect(tasksBeforeStop).toHaveLength(5);
    expect(await readTaskReferences()).toEqual(tasksBeforeStop);
  });

  test('the functions still see the moved clock', async () => {
    const expectedMinimum = Date.now() + HOUR_MS;

    const { serverTime } = await (await fetch(`${urls.functions}/health`)).json();

    expect(serverTime).toBeGreaterThanOrEqual(expectedMinimum);
  });

  test('the gateway still knows a seeded payment', async () => {
    const [{ gatewayRef, amountPaise }] = await readRecords(db.collection('payments').limit(1));

    const report = await callStandIn(urls.devPage, 'gateway/getPayment', { gatewayRef });

    expect(report).toMatchObject({ status: 'paid', amountPaise });
  });

  test('the advocate signs in and downloads a seeded document', async () => {
    const taskId = tasksBeforeStop[0].id;
    const [{ id: documentId }] = await readRecords(db.collection(`tasks/${taskId}/documents`));
    const headers = await signIn(TEST_LOGINS.advocate.email);

    const input = { command: 'files.getFileLink', kind: 'document', taskId, documentId };
    const { url } = await callFunction('file', input, headers);

    expect(await (await fetch(url)).text()).toMatch(/^%PDF-/);
  });
});
