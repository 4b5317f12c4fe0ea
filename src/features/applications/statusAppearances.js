export const STATUS_APPEARANCES = {
  sent: { icon: 'send-outline', tone: 'neutral' },
  viewed: { icon: 'eye-outline', tone: 'info' },
  invited: { icon: 'calendar-check', tone: 'success' },
  accepted: { icon: 'check-circle', tone: 'success' },
  declined: { icon: 'close', tone: 'danger' },
  withdrawn: { icon: 'undo', tone: 'neutral' },
};
