import { createSlice } from '@reduxjs/toolkit';

import { accountDeleted } from '../session/sessionSlice';

/**
 * `unreported` holds the `{ userId, proof }` of each purchase that the server has not answered.
 * It belongs to the device, so that a payment outlives a sign-out. `buyerId` names the user who
 * last bought or restored here, whose renewals the app looks for.
 */
const purchasesSlice = createSlice({
  name: 'purchases',
  initialState: { buyerId: null, unreported: [] },
  reducers: {
    buyerIdentified: (state, { payload: userId }) => {
      state.buyerId = userId;
    },
    // A proof stays with the first user for whom it was queued.
    proofQueued: (state, { payload: { userId, proof } }) => {
      if (state.unreported.some((purchase) => purchase.proof === proof)) return;
      state.unreported.push({ userId, proof });
    },
    proofRemoved: (state, { payload: proof }) => {
      state.unreported = state.unreported.filter((purchase) => purchase.proof !== proof);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(accountDeleted, (state, { payload: userId }) => {
      state.unreported = state.unreported.filter((purchase) => purchase.userId !== userId);
    });
  },
  selectors: {
    selectBuyerId: (state) => state.buyerId,
    selectUnreportedProof: (state, userId) =>
      state.unreported.find((purchase) => purchase.userId === userId)?.proof,
  },
});

export const purchasesReducer = purchasesSlice.reducer;
export const { buyerIdentified, proofQueued, proofRemoved } = purchasesSlice.actions;
export const { selectBuyerId, selectUnreportedProof } = purchasesSlice.selectors;
