import { Badge } from './Badge';

/** Renders nothing for a single photo. Its parent must be left-to-right, or "1 / 6" is reversed. */
export function PhotoCounter({ index, count, className }) {
  if (count < 2) return null;
  return <Badge tone="overlay" label={`${index + 1} / ${count}`} className={className} />;
}
