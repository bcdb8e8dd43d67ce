import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import ErrorBanner from '../../components/ui/ErrorBanner';
import TextField from '../../components/ui/TextField';
import { flushPromises } from '../../testing/flushPromises';
import { setUpTestApp } from '../../testing/setUpTestApp';

beforeEach(() => {
  setUpTestApp();
});

test('the error of a command is announced', async () => {
  render(<ErrorBanner message="Already taken" />);
  await flushPromises();
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Already taken']]);
});

test('the error of a field is announced once while the user keeps typing', () => {
  const { rerender } = render(<TextField label="Phone" value="98" error="Too short" />);
  rerender(<TextField label="Phone" value="987" error="Too short" />);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Too short']]);
});
