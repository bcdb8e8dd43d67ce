// A view is `{ scale, x, y }`: the zoom factor and the offset of the image's centre, in points.
const MAX_SCALE = 8;
export const INITIAL_VIEW = { scale: 1, x: 0, y: 0 };

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

/** Zooms about the centre of `frame` and pans, keeping the image's edges outside the frame. */
export function transformView(view, { factor = 1, deltaX = 0, deltaY = 0 }, frame) {
  const scale = clamp(view.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / view.scale;
  const maxX = (frame.width * (scale - 1)) / 2;
  const maxY = (frame.height * (scale - 1)) / 2;
  return {
    scale,
    x: clamp(view.x * appliedFactor + deltaX, -maxX, maxX),
    y: clamp(view.y * appliedFactor + deltaY, -maxY, maxY),
  };
}

/** Returns the midpoint of the first two touches and their distance, which is 0 for one touch. */
export function measureTouches([first, second = first]) {
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    distance: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Returns the change between two `measureTouches` results. Adding or lifting a finger is none. */
export function getGestureChange(previous, current) {
  const isPinch = current.distance > 0;
  const wasPinch = previous.distance > 0;
  if (isPinch !== wasPinch) return {};
  return {
    factor: isPinch ? current.distance / previous.distance : 1,
    deltaX: current.x - previous.x,
    deltaY: current.y - previous.y,
  };
}
