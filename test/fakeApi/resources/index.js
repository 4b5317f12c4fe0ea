import { accountResource } from './account';
import { applicationsResource } from './applications';
import { applyResource } from './apply';
import { billingResource } from './billing';
import { citiesResource } from './cities';
import { commuteResource } from './commute';
import { listingsResource } from './listings';
import { mediaResource } from './media';
import { moderationResource } from './moderation';
import { ownListingsResource } from './ownListings';
import { profileResource } from './profile';

/** Each resource has `handlers` by operation id, and may have `createState`. */
export const resources = [
  accountResource,
  applicationsResource,
  applyResource,
  billingResource,
  citiesResource,
  commuteResource,
  listingsResource,
  mediaResource,
  moderationResource,
  ownListingsResource,
  profileResource,
];
