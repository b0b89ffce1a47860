import { clampTransform, fitInside, scaleAround } from './zoomGeometry';

const frame = { width: 400, height: 800 };

test.each([
  [2, { width: 400, height: 200 }],
  [0.25, { width: 200, height: 800 }],
])('fits the aspect ratio %d inside the frame', (aspectRatio, expected) => {
  expect(fitInside(frame, aspectRatio)).toEqual(expected);
});

test('keeps the focal point in position while zooming', () => {
  const actual = scaleAround({ scale: 1, x: 0, y: 0 }, 2, { x: 300, y: 400 }, frame);

  expect(actual).toEqual({ scale: 2, x: -100, y: 0 });
});

test("stops panning at the picture's edge, and centres the side that fits", () => {
  const actual = clampTransform({ scale: 2, x: -900, y: 50 }, { width: 400, height: 200 }, frame);

  expect(actual).toEqual({ scale: 2, x: -200, y: 0 });
});
