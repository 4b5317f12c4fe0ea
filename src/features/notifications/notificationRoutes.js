function getApplicationRouteName({ kind, applicantName }) {
  if (kind === 'message') return 'Thread';
  return applicantName === null ? 'ApplicationDetail' : 'Applicant';
}

/** Returns the arguments of `navigate`, or null if the subject is hidden from the user. */
export function getSubjectRoute(notification) {
  const { kind, outcome, applicationId, listingId, listing } = notification;
  if (applicationId) return [getApplicationRouteName(notification), { applicationId }];
  // A listing's card shows the moderator's reason, and the actions that its current state allows.
  if (kind === 'listing_taken_down' || outcome === 'rejected') {
    return ['Tabs', { screen: 'MyListings' }, { pop: true }];
  }
  return listing && ['ListingDetail', { listingId }];
}
