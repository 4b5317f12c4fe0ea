import { STATUS_APPEARANCES } from '../applications/statusAppearances';

const TAKEDOWN_APPEARANCE = { icon: 'alert', tone: 'danger' };

/** By event name, which is also the key of the title. */
export const NOTIFICATION_APPEARANCES = {
  listing_match: { icon: 'bell-ring', tone: 'brand' },
  new_application: { icon: 'account-plus', tone: 'brand' },
  message: { icon: 'message-text', tone: 'info' },
  listing_taken_down: TAKEDOWN_APPEARANCE,
  takedown_warning: TAKEDOWN_APPEARANCE,
  ...STATUS_APPEARANCES,
  listing_closed: { icon: 'cancel', tone: 'neutral' },
  confirmed: { icon: 'calendar-check', tone: 'success' },
  cannot_come: { icon: 'calendar-remove', tone: 'warning' },
  rescheduled: { icon: 'calendar-clock', tone: 'info' },
  approved: { icon: 'check-circle', tone: 'success' },
  rejected: { icon: 'close', tone: 'danger' },
  upheld: { icon: 'shield-check', tone: 'success' },
  dismissed: { icon: 'shield-outline', tone: 'neutral' },
};

/** Each outcome belongs to one kind, so it names the event by itself. */
export function getEventName({ kind, outcome }) {
  return outcome ?? kind;
}
