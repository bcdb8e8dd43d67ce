import { act, renderHook } from '@testing-library/react-native';

import { AppError } from '../../api/AppError';
import { setUpTestApp } from '../../testing/setUpTestApp';
import { useMessageDraft } from './useMessageDraft';

async function startApp() {
  const { callFunction } = setUpTestApp().firebaseClient;
  const { result, unmount } = renderHook(() => useMessageDraft('task-1'));
  await act(async () => {});
  return { result, unmount, callFunction };
}

test('a resend after a lost reply and a restart has the same requestId', async () => {
  const firstRun = await startApp();
  firstRun.callFunction.mockRejectedValue(new AppError('unreachable'));
  await act(() => firstRun.result.current.setText('Which room?'));
  await act(() => firstRun.result.current.sendMessage());
  firstRun.unmount();

  const secondRun = await startApp();
  await act(() => secondRun.result.current.sendMessage());

  const [, firstRequest] = firstRun.callFunction.mock.lastCall;
  expect(firstRequest).toMatchObject({ text: 'Which room?', requestId: expect.any(String) });
  expect(secondRun.callFunction.mock.lastCall[1]).toEqual(firstRequest);
});

test('text typed while a message is in flight stays in the box', async () => {
  const { result } = await startApp();
  await act(() => result.current.setText('Which room?'));

  await act(() =>
    Promise.all([
      result.current.sendMessage(),
      result.current.setText('Which room? And the judge'),
    ]),
  );

  expect(result.current.text).toBe('And the judge');
});
