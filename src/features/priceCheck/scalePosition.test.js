import { getScalePosition } from './scalePosition';

const thresholds = { fairMin: 0.8, fairMax: 1.1, aboveMedianMax: 1.25 };

test.each([
  ['unusually_low', 0.1, 0, 0],
  ['unusually_low', 0.8, 0, 1],
  ['fair', 0.95, 1, 0.5],
  ['above_median', 1.1, 2, 0],
  ['expensive', 4, 3, 1],
])('places %s with ratio %d in segment %d at %d', (verdict, ratio, segmentIndex, fraction) => {
  expect(getScalePosition({ verdict, ratio, thresholds })).toEqual({
    segmentIndex,
    fraction: expect.closeTo(fraction),
  });
});
