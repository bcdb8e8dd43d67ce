import { render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { setUpTestApp } from '../../testing/setUpTestApp';
import ImageViewer from './ImageViewer';

jest.useFakeTimers();

function renderImage({ width, height }) {
  setUpTestApp();
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(width, height));
  render(<ImageViewer uri="file:///receipt.jpg" label="Receipt" onClose={jest.fn()} />);
  return screen.findByRole('button', { name: 'Zoom in' });
}

test('a normalized photo is decoded at its full size', async () => {
  await renderImage({ width: 1837, height: 2449 });
  expect(screen.UNSAFE_getByType(Image).props.resizeMethod).toBe('none');
});

test('a 50-megapixel scan is downsampled', async () => {
  await renderImage({ width: 6144, height: 8192 });
  expect(screen.UNSAFE_getByType(Image).props.resizeMethod).toBe('scale');
});
