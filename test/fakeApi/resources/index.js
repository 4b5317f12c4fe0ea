import { accountResource } from './account';
import { citiesResource } from './cities';
import { listingsResource } from './listings';
import { mediaResource } from './media';
import { moderationResource } from './moderation';
import { ownListingsResource } from './ownListings';
import { profileResource } from './profile';

/** Each resource has `handlers` by operation id, and may have `createState`. */
export const resources = [
  accountResource,
  citiesResource,
  listingsResource,
  mediaResource,
  moderationResource,
  ownListingsResource,
  profileResource,
];
