import { MINUTE_MS, SECOND_MS } from '@dasti/domain/durations';
import { act, render, renderHook, screen } from '@testing-library/react-native';

import Countdown from '../../components/task/Countdown';
import { syncServerClock } from '../../store/serverClock';
import { setUpTestApp, TEST_USER } from '../../testing/setUpTestApp';
import { useTaskActions } from './useTaskActions';
import { useToday } from '../time/useToday';

const NOW = Date.parse('2027-01-11T23:30:00+05:30');
const TASK = { advocateId: TEST_USER.id, status: 'accepted', windowEndsAt: NOW + 10 * MINUTE_MS };

beforeEach(() => {
  setUpTestApp();
  jest.useFakeTimers({ now: NOW });
});
afterEach(() => jest.useRealTimers());

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

test('cancelling is refused from the instant that the window ends', () => {
  const { result } = renderHook(() => useTaskActions(TASK));

  advanceTime(10 * MINUTE_MS - 1);
  expect(result.current.getRefusal('cancel')).toBeNull();
  advanceTime(1);

  expect(result.current.getRefusal('cancel')).toBe('cancellation_window_closed');
});

test('a correction of the clock applies at once', () => {
  const { result } = renderHook(() => useTaskActions(TASK));

  act(() => syncServerClock(TASK.windowEndsAt));

  expect(result.current.isAllowed('cancel')).toBe(false);
});

test('a running countdown does not render its screen again', () => {
  const recordRender = jest.fn();
  function TaskScreen() {
    recordRender(useTaskActions(TASK));
    return <Countdown endsAt={TASK.windowEndsAt} />;
  }
  render(<TaskScreen />);

  for (let tick = 0; tick < 55; tick++) advanceTime(SECOND_MS);

  expect(screen.getByRole('timer')).toHaveTextContent('9:05');
  expect(recordRender).toHaveBeenCalledTimes(1);
});

test('a countdown that mounts mid-second ticks on the whole seconds before its end', () => {
  advanceTime(700);
  render(<Countdown endsAt={TASK.windowEndsAt} />);

  advanceTime(300);

  expect(screen.getByRole('timer')).toHaveTextContent('9:59');
});

test('today changes at midnight IST', () => {
  const { result } = renderHook(useToday);
  expect(result.current).toBe('2027-01-11');

  advanceTime(30 * MINUTE_MS);

  expect(result.current).toBe('2027-01-12');
});
