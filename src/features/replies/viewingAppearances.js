export const VIEWING_APPEARANCES = {
  proposed: { icon: 'calendar-clock-outline', tone: 'warning' },
  confirmed: { icon: 'calendar-check-outline', tone: 'success' },
  declined: { icon: 'calendar-remove-outline', tone: 'danger' },
  past: { icon: 'calendar-outline', tone: 'neutral' },
};

/** Returns a key of `VIEWING_APPEARANCES`. */
export function getViewingState({ status, isPast }) {
  return isPast ? 'past' : status;
}
