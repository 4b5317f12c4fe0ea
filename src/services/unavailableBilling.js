async function rejectAsUnavailable() {
  throw Object.assign(new Error('No store billing adapter is configured.'), {
    code: 'store_unavailable',
  });
}

/** The `Billing` of a build without a store adapter. */
export const unavailableBilling = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};
