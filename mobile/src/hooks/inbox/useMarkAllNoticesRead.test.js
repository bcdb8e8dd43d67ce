import { act, renderHook } from '@testing-library/react-native';

import { markNoticesRead } from '../../api/writes';
import { useMarkAllNoticesRead } from './useMarkAllNoticesRead';

jest.mock('../../api/writes');

const CURRENT_NOTICE = { id: 'current', createdAt: 200 };

/** Marks all as read, then delivers `nextPage`. Returns the ids of every write. */
function markAllThenReceive(nextPage) {
  markNoticesRead.mockClear();
  const { result, rerender } = renderHook(useMarkAllNoticesRead, {
    initialProps: [CURRENT_NOTICE],
  });
  act(() => result.current());
  rerender(nextPage);
  return markNoticesRead.mock.calls.flat(2).map(({ id }) => id);
}

test('an older page of unread notices is marked when it arrives', () => {
  expect(markAllThenReceive([{ id: 'older', createdAt: 100 }])).toEqual(['current', 'older']);
});

test('a notice created afterwards stays unread', () => {
  expect(markAllThenReceive([{ id: 'newer', createdAt: 300 }])).toEqual(['current']);
});

test('a rolled-back write is not retried', () => {
  expect(markAllThenReceive([CURRENT_NOTICE])).toEqual(['current']);
});
