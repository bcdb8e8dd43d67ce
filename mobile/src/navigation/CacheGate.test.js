import { render, screen } from '@testing-library/react-native';
import Text from '../components/ui/Text';
import CacheGate from './CacheGate';

function createGate({ isReadingCache }) {
  return (
    <CacheGate lists={[{ isReadingCache: false }, { isReadingCache }]}>
      <Text>Home</Text>
    </CacheGate>
  );
}

test('mounts its children once every list has read its copy', () => {
  render(createGate({ isReadingCache: true }));
  expect(screen.queryByText('Home')).toBeNull();

  screen.rerender(createGate({ isReadingCache: false }));

  expect(screen.getByText('Home')).toBeVisible();
});

test('keeps its children mounted when a list reads its copy again, as the feed does at midnight', () => {
  render(createGate({ isReadingCache: false }));

  screen.rerender(createGate({ isReadingCache: true }));

  expect(screen.getByText('Home')).toBeVisible();
});
