import { renderHook } from '@testing-library/react-native';
import { AppError } from '../../api/AppError';
import { flushPromises } from '../../testing/flushPromises';
import { setUpTestApp } from '../../testing/setUpTestApp';
import { useAdvocateTaskSearch } from './useAdvocateTaskSearch';

test('a failed query by reference is an error, not an empty result', async () => {
  const connection = setUpTestApp();
  const { result } = renderHook(() => useAdvocateTaskSearch('DS-7K3M9Q'));
  await flushPromises();
  await flushPromises(() => connection.emitData('taskDetails', []));
  const referenceListener = connection
    .getListeners('taskDetails')
    .find(({ where }) => where.some(([field]) => field === 'reference'));

  await flushPromises(() => referenceListener.onError(new AppError('server_busy')));

  expect(result.current).toMatchObject({ status: 'error', error: { code: 'server_busy' } });
});
