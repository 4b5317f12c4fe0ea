import { ApiError } from '../../api/ApiError';
import { ReportPurchaseResponse } from '../../api/generated/schemas';
import { ACCOUNT_QUERY_KEY } from '../account/accountQueries';
import {
  buyerIdentified,
  proofQueued,
  proofRemoved,
  selectUnreportedProof,
} from './purchasesSlice';

// Only the server's verdict on a proof removes it from the queue.
const VERDICT_CODES = ['purchase_refused', 'purchase_expired', 'purchase_already_claimed'];

function isCurrentUser(queryClient, userId) {
  return queryClient.getQueryData(ACCOUNT_QUERY_KEY)?.id === userId;
}

function reportProof(userId, proof) {
  return async (dispatch, getState, { api, queryClient }) => {
    const account = await api.post('/billing/purchases', {
      data: { proof },
      schema: ReportPurchaseResponse,
    });
    if (isCurrentUser(queryClient, userId)) {
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
      // Listings, commutes and limits all depend on the plan.
      queryClient.invalidateQueries();
    }
    dispatch(proofRemoved(proof));
  };
}

/**
 * Reports the queued proofs of `userId` while that user is signed in. Resolves to 'confirmed' or
 * 'unreported', and rejects with the verdict if the server refused every proof.
 */
export function reportPurchases(userId) {
  return async (dispatch, getState, { queryClient }) => {
    let isConfirmed = false;
    let refusal;
    let proof;
    while ((proof = selectUnreportedProof(getState(), userId))) {
      if (!isCurrentUser(queryClient, userId)) return 'unreported';
      try {
        await dispatch(reportProof(userId, proof));
        isConfirmed = true;
      } catch (error) {
        if (!VERDICT_CODES.includes(error.code)) return 'unreported';
        dispatch(proofRemoved(proof));
        refusal = error;
      }
    }
    if (refusal && !isConfirmed) throw refusal;
    return 'confirmed';
  };
}

/** Resolves to 'cancelled', 'deferred' or the result of `reportPurchases`. */
export function buyPlus(userId, period) {
  return async (dispatch, getState, { services }) => {
    const { status, proof } = await services.billing.purchase(period);
    if (status !== 'cancelled') dispatch(buyerIdentified(userId));
    if (status !== 'purchased') return status;
    dispatch(proofQueued({ userId, proof }));
    return dispatch(reportPurchases(userId));
  };
}

/** Resolves to 'nothingToRestore' or the result of `reportPurchases`. */
export function restorePlus(userId) {
  return async (dispatch, getState, { services }) => {
    const proofs = await services.billing.restore();
    if (proofs.length === 0) return 'nothingToRestore';
    proofs.forEach((proof) => dispatch(proofQueued({ userId, proof })));
    if (!selectUnreportedProof(getState(), userId)) {
      const message = `Every restored proof is queued for a user other than ${userId}.`;
      throw new ApiError({ code: 'purchase_already_claimed', status: 409, message });
    }
    const outcome = await dispatch(reportPurchases(userId));
    if (outcome === 'confirmed') dispatch(buyerIdentified(userId));
    return outcome;
  };
}
