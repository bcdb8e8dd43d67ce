import { act, render, screen } from '@testing-library/react-native';

import { setUpTestApp } from '../../testing/setUpTestApp';
import DataList from './DataList';
import Text from './Text';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 80 } } };

function buildList(items) {
  return (
    <DataList list={{ status: 'ready', items }} renderItem={({ item }) => <Text>{item.id}</Text>} />
  );
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('a layout event that arrives after its row was removed is ignored', async () => {
  jest.useFakeTimers();
  setUpTestApp();
  render(buildList([{ id: 'first' }, { id: 'second' }]));
  await act(() => jest.runOnlyPendingTimersAsync());
  const handleLayout = findLayoutHandler(screen.getByText('second'));

  screen.rerender(buildList([{ id: 'first' }]));

  expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
});
