// The outer segments are open-ended, so the scale draws them up to these ratios.
const MIN_DRAWN_RATIO = 0.5;
const MAX_DRAWN_RATIO = 1.75;

export const SCALE_VERDICTS = ['unusually_low', 'fair', 'above_median', 'expensive'];

/**
 * Returns the segment of `verdict` and the position of `ratio` inside it, from 0 to 1. The verdict
 * selects the segment, because a rounded `ratio` can lie on the other side of a threshold.
 */
export function getScalePosition({ verdict, ratio, thresholds }) {
  const { fairMin, fairMax, aboveMedianMax } = thresholds;
  const bounds = [MIN_DRAWN_RATIO, fairMin, fairMax, aboveMedianMax, MAX_DRAWN_RATIO];
  const segmentIndex = SCALE_VERDICTS.indexOf(verdict);
  const [minRatio, maxRatio] = bounds.slice(segmentIndex);
  const fraction = (ratio - minRatio) / (maxRatio - minRatio);
  return { segmentIndex, fraction: Math.min(Math.max(fraction, 0), 1) };
}
