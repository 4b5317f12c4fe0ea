import { PLUS_FIELDS } from '../../fixtures/billing';

export const billingResource = {
  handlers: {
    reportPurchase: ({ state }) => Object.assign(state.account, PLUS_FIELDS),
  },
};
