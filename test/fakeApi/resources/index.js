import { accountResource } from './account';
import { applicationsResource } from './applications';
import { applyResource } from './apply';
import { billingResource } from './billing';
import { citiesResource } from './cities';
import { commuteResource } from './commute';
import { listingsResource } from './listings';
import { mediaResource } from './media';
import { moderationResource } from './moderation';
import { notificationsResource } from './notifications';
import { ownListingsResource } from './ownListings';
import { profileResource } from './profile';
import { repliesResource } from './replies';
import { savedSearchesResource } from './savedSearches';
import { safetyResource } from './safety';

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
  notificationsResource,
  ownListingsResource,
  profileResource,
  repliesResource,
  safetyResource,
  savedSearchesResource,
];
