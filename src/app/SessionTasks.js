import { useDispatch, useSelector } from 'react-redux';

import { usePurchaseSync } from '../features/billing/billingMutations';
import { useLanguageSync } from '../features/language/useLanguageSync';
import { useMatchToast } from '../features/notifications/useMatchToast';
import { useProfileEditSync } from '../features/profile/profileMutations';
import { selectToken } from '../features/session/sessionSlice';
import { expireSession } from '../features/session/sessionThunks';
import { navigationRef } from '../navigation/navigationRef';
import { useLiveUpdates } from '../sockets/useLiveUpdates';
import { useOfflineData } from './useOfflineData';

/** Runs the background work of a signed-in user, for as long as the session lasts. */
export function SessionTasks() {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const announceMatch = useMatchToast({ onOpen: () => navigationRef.navigate('Notifications') });
  useLiveUpdates({
    token,
    onEvent: announceMatch,
    onUnauthorized: () => dispatch(expireSession()),
  });
  useLanguageSync();
  useProfileEditSync();
  usePurchaseSync();
  useOfflineData();
  return null;
}
