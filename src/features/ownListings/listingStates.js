/** In the order of the tabs. */
export const STATE_APPEARANCES = {
  published: { tone: 'success', icon: 'check-circle' },
  pending: { tone: 'warning', icon: 'clock-outline' },
  rejected: { tone: 'danger', icon: 'alert-circle-outline' },
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  closed: { tone: 'neutral', icon: 'archive-outline' },
};
