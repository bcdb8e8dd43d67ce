import { renderHook } from '@testing-library/react-native';
import { AppError } from '../../api/AppError';
import { accountStorage } from '../../store/accountStorage';
import { flushPromises } from '../../testing/flushPromises';
import { setUpTestApp } from '../../testing/setUpTestApp';
import { useDraft } from './useDraft';

const TASK_PATH = 'taskDetails/task-1';

let connection;

async function renderLocalDraft() {
  const values = { court: 'ROHINI' };
  await accountStorage.setItem('drafts', [
    { id: 'task-1', values, isOnServer: false, savedVersion: null, updatedAt: Date.now() },
  ]);
  const { result } = renderHook(() => useDraft('task-1'));
  await flushPromises();
  return result;
}

async function renderSavedDraft() {
  const result = await renderLocalDraft();
  await flushPromises(() => result.current.data.markOnServer(1));
  await flushPromises();
  return result;
}

beforeEach(() => {
  connection = setUpTestApp();
});

test('a draft that is only on the device has no listener', async () => {
  await renderLocalDraft();
  expect(connection.getListeners(TASK_PATH)).toHaveLength(0);
});

test('the first save opens the listener', async () => {
  await renderSavedDraft();
  expect(connection.getListeners(TASK_PATH)).toHaveLength(1);
});

test("a saved draft reports its listener's failure", async () => {
  const result = await renderSavedDraft();
  await flushPromises(() => connection.emitError(TASK_PATH, new AppError('unreachable')));
  expect(result.current).toMatchObject({ status: 'error', error: { code: 'unreachable' } });
});

test('an edit before the first snapshot keeps the draft marked as on the server', async () => {
  const result = await renderSavedDraft();
  await flushPromises(() => result.current.data.updateValues({ court: 'TIS_HAZARI' }));
  expect(await accountStorage.getItem('drafts')).toMatchObject([{ isOnServer: true }]);
});
