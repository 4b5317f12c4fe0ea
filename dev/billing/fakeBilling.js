import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';

import { unavailableBilling } from '../../src/services/unavailableBilling';
import { askForOutcome } from './FakeStoreDialog';
import products from './products.json';

const PROOF_KEY = 'dev.fakeStoreProof';

async function purchase(period) {
  const outcome = await askForOutcome(period);
  if (outcome === 'failed') throw new Error(`The fake store failed the ${period} purchase.`);
  if (outcome === 'unavailable') return unavailableBilling.purchase(period);
  if (outcome !== 'purchased') return { status: outcome };
  // The server's fake verifier accepts any proof of this form.
  const proof = JSON.stringify({ transactionId: nanoid(), period });
  await AsyncStorage.setItem(PROOF_KEY, proof);
  return { status: 'purchased', proof };
}

async function restore() {
  const proof = await AsyncStorage.getItem(PROOF_KEY);
  return proof ? [proof] : [];
}

/** A `Billing` with fixed prices, whose purchases end as chosen in the `FakeStoreDialog`. */
export const fakeBilling = { getProducts: async () => products, purchase, restore };
