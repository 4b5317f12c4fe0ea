import { createApplication } from '../../fixtures/applications';
import { GENERATED_LETTER, STANDARD_LETTER } from '../../fixtures/letters';
import { findById, Refusal } from '../responses';

export const applyResource = {
  handlers: {
    getStandardLetter: () => STANDARD_LETTER,
    createLetter: ({ state: { account } }) => {
      if (account.remainingQuota === 0) throw new Refusal(402, 'letter_quota_exceeded');
      if (account.remainingQuota !== null) account.remainingQuota -= 1;
      return { ...GENERATED_LETTER, remainingQuota: account.remainingQuota };
    },
    createApplication: ({ body, state }) => {
      const application = createApplication({ ...body, id: String(state.applications.length + 1) });
      state.applications.push(application);
      Object.assign(findById(state.listings, body.listingId), {
        applicationId: application.id,
        applicationStatus: application.status,
        street: 'Weserstraße 12',
        postcode: '12045',
      });
      return application;
    },
  },
};
