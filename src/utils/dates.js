import { lightFormat } from 'date-fns/lightFormat';

/** Returns `YYYY-MM-DD` from the local fields of `date`; its UTC date can be a day off. */
export function toIsoDate(date) {
  return lightFormat(date, 'yyyy-MM-dd');
}
