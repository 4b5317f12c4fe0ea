/** A browser has no calendar, so this shows the event that a phone's form would hold. */
export const calendar = {
  openEventForm: async (event) => window.alert(Object.values(event).join('\n')),
};
