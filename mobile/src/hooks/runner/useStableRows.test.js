import { act, renderHook } from '@testing-library/react-native';

import { INTERACTION_TIMEOUT_MS, useStableRows } from './useStableRows';

const [URGENT, FIRST, SECOND] = [{ id: 'urgent' }, { id: 'first' }, { id: 'second' }];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderRows() {
  const { result, rerender } = renderHook(useStableRows, { initialProps: [FIRST, SECOND] });
  const fireListEvent = (name, event) => act(() => result.current.listProps[name](event));
  return { result, setItems: rerender, fireListEvent };
}

function advancePastTimeout() {
  act(() => jest.advanceTimersByTime(INTERACTION_TIMEOUT_MS));
}

test('an idle list takes the new order at once', () => {
  const { result, setItems } = renderRows();

  setItems([URGENT, FIRST, SECOND]);

  expect(result.current.rows).toEqual([URGENT, FIRST, SECOND]);
});

test('during a touch a new item is appended and a removed one keeps its index', () => {
  const { result, setItems, fireListEvent } = renderRows();
  fireListEvent('onTouchStart');

  setItems([URGENT, SECOND]);
  advancePastTimeout();

  expect(result.current.rows).toEqual([{ ...FIRST, isRemoved: true }, SECOND, URGENT]);
});

test('the order is restored one timeout after the touch ends', () => {
  const { result, setItems, fireListEvent } = renderRows();
  fireListEvent('onTouchStart');
  setItems([URGENT, FIRST, SECOND]);

  fireListEvent('onTouchEnd');
  expect(result.current.rows).toEqual([FIRST, SECOND, URGENT]);
  advancePastTimeout();

  expect(result.current.rows).toEqual([URGENT, FIRST, SECOND]);
});

test('a drag keeps the order after Android cancels its touch', () => {
  const { result, setItems, fireListEvent } = renderRows();
  fireListEvent('onTouchStart');
  fireListEvent('onTouchCancel');
  fireListEvent('onScrollBeginDrag');

  setItems([URGENT, FIRST, SECOND]);
  advancePastTimeout();

  expect(result.current.rows).toEqual([FIRST, SECOND, URGENT]);
});
