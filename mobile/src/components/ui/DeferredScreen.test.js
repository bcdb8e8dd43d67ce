import { render, screen } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';

import { setUpTestApp } from '../../testing/setUpTestApp';
import DeferredScreen from './DeferredScreen';
import Text from './Text';

beforeEach(() => setUpTestApp());

test('renders its screen only after a first commit without it', () => {
  const events = [];
  function renderScreen() {
    events.push('render');
    return <Text>Task</Text>;
  }
  function Parent() {
    useLayoutEffect(() => {
      events.push('commit');
    }, []);
    return <DeferredScreen renderScreen={renderScreen} />;
  }

  render(<Parent />);

  expect(events).toEqual(['commit', 'render']);
  expect(screen.getByText('Task')).toBeVisible();
});
