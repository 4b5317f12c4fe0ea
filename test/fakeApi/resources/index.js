import { accountResource } from './account';

/** Each resource has `handlers` by operation id, and may have `createState`. */
export const resources = [accountResource];
