export const TRAVEL_MODE_ICONS = { transit: 'train', bike: 'bike', car: 'car', walk: 'walk' };

export const TRAVEL_MODES = Object.keys(TRAVEL_MODE_ICONS);
