/** The date-fns format of an HTML input's value, by `DatePicker` mode. */
export const PICKER_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
