import { render, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import InfoRow from './InfoRow';
import Stack from './Stack';

function renderLabelColumn(fontScale) {
  Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale } });
  render(<InfoRow label="Certified Copy" value="₹389.40" />);
  return within(screen.UNSAFE_getByType(Stack));
}

test('the value is beside the label at the default font scale', () => {
  expect(renderLabelColumn(1).queryByText('₹389.40')).toBeNull();
  expect(screen.getByText('₹389.40')).toBeOnTheScreen();
});

test('the value moves under the label at a font scale of 2', () => {
  expect(renderLabelColumn(2).getByText('₹389.40')).toBeOnTheScreen();
});
