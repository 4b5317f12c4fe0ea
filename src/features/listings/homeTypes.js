export const HOME_TYPE_ICONS = {
  flat: 'home-outline',
  room: 'bed-outline',
  sublet: 'calendar-month-outline',
};

export const HOME_TYPES = Object.keys(HOME_TYPE_ICONS);
