import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { rememberEnhancer, rememberReducer } from 'redux-remember';

import { purchasesReducer } from '../features/billing/purchasesSlice';
import { draftsReducer } from '../features/drafts/draftsSlice';
import { languageReducer } from '../features/language/languageSlice';
import { letterDraftsReducer } from '../features/letters/letterDraftsSlice';
import { profileEditsReducer } from '../features/profile/profileEditsSlice';
import { unsentMessagesReducer } from '../features/replies/unsentMessagesSlice';
import { searchReducer } from '../features/search/searchSlice';
import {
  dataOwnerReducer,
  sessionReducer,
  userDataCleared,
} from '../features/session/sessionSlice';

// Stored state outlives an update of the app. Changing the shape of a stored slice needs a
// `migrate` option here.
const STORAGE_PREFIX = 'bleibe.v1.';

/** Stored slices that belong to one user. Sign-out and another user's sign-in reset them. */
const userReducers = {
  dataOwner: dataOwnerReducer,
  drafts: draftsReducer,
  search: searchReducer,
  letterDrafts: letterDraftsReducer,
  profileEdits: profileEditsReducer,
  unsentMessages: unsentMessagesReducer,
};

/** Stored slices that belong to the device. */
const deviceReducers = {
  language: languageReducer,
  purchases: purchasesReducer,
};

const combinedReducer = combineReducers({
  session: sessionReducer,
  ...deviceReducers,
  ...userReducers,
});

function reduceRootState(state, action) {
  if (!userDataCleared.match(action)) return combinedReducer(state, action);
  const keptEntries = Object.entries(state).filter(([name]) => !(name in userReducers));
  return combinedReducer(Object.fromEntries(keptEntries), action);
}

/** Resolves once the stored slices are loaded. Thunks receive `thunkDependencies`. */
export function createStore(thunkDependencies) {
  const storedSliceNames = Object.keys({ ...deviceReducers, ...userReducers });
  const store = configureStore({
    reducer: rememberReducer(reduceRootState),
    middleware: (getDefaults) => getDefaults({ thunk: { extraArgument: thunkDependencies } }),
    enhancers: (getDefaults) =>
      getDefaults().concat(
        rememberEnhancer(AsyncStorage, storedSliceNames, { prefix: STORAGE_PREFIX }),
      ),
  });
  return new Promise((resolve) => {
    // Rehydration is the first action after the store's creation.
    const unsubscribe = store.subscribe(() => {
      unsubscribe();
      resolve(store);
    });
  });
}
