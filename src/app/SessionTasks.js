import { useDispatch, useSelector } from 'react-redux';

import { usePurchaseSync } from '../features/billing/billingMutations';
import { useLanguageSync } from '../features/language/useLanguageSync';
import { useProfileEditSync } from '../features/profile/profileMutations';
import { selectToken } from '../features/session/sessionSlice';
import { expireSession } from '../features/session/sessionThunks';
import { useLiveUpdates } from '../sockets/useLiveUpdates';

/** Runs the background work of a signed-in user, for as long as the session lasts. */
export function SessionTasks() {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  useLiveUpdates({ token, onUnauthorized: () => dispatch(expireSession()) });
  useLanguageSync();
  useProfileEditSync();
  usePurchaseSync();
  return null;
}
