import { getGestureChange, INITIAL_VIEW, measureTouches, transformView } from './zoomView';

const FRAME = { width: 400, height: 600 };

function applyGesture(view, fromXs, toXs) {
  const [previous, current] = [fromXs, toXs].map((xs) =>
    measureTouches(xs.map((pageX) => ({ pageX, pageY: 0 }))),
  );
  return transformView(view, getGestureChange(previous, current), FRAME);
}

test('a pinch scales by the ratio of the finger distances', () => {
  expect(applyGesture(INITIAL_VIEW, [150, 250], [50, 350])).toEqual({ scale: 3, x: 0, y: 0 });
});

test("a drag stops at the image's edge", () => {
  expect(applyGesture({ scale: 2, x: 0, y: 0 }, [0], [390])).toEqual({ scale: 2, x: 200, y: 0 });
});

test('lifting one finger of a pinch does not move the image', () => {
  const view = { scale: 2, x: 10, y: 20 };
  expect(applyGesture(view, [50, 350], [50])).toEqual(view);
});
