/**
 * The app's interface to the app stores' billing. A store adapter implements it, and the server's
 * `PURCHASE_VERIFIER` reads the proofs that the adapter returns.
 *
 * Every method rejects with an error whose `code` is 'store_unavailable' if the device cannot buy.
 * Any other rejection is shown as a failed purchase.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Product[]>} getProducts One product for each period, shortest first.
 * @property {(period: Period) => Promise<PurchaseResult>} purchase Shows the store's payment sheet.
 * @property {() => Promise<string[]>} restore The proofs of the store account's active
 *   subscriptions. It must not prompt: the app also calls it in the background, to find renewals
 *   and approved payments.
 *
 * @typedef {'weekly' | 'monthly' | 'yearly'} Period
 *
 * @typedef {object} Product
 * @property {Period} period
 * @property {number} price For one period, with tax, in whole units such as 9.99.
 * @property {string} currency An ISO 4217 code.
 *
 * @typedef {object} PurchaseResult
 * @property {'purchased' | 'cancelled' | 'deferred'} status 'deferred' means that the store waits
 *   for a payment or an approval.
 * @property {string} [proof] The store's proof of purchase, if `status` is 'purchased'.
 */

async function rejectAsUnavailable() {
  throw Object.assign(new Error('No store billing adapter is configured.'), {
    code: 'store_unavailable',
  });
}

/**
 * The `Billing` of a build without a store adapter.
 * @type {Billing}
 */
export const unavailableBilling = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};
