import { useAccount } from '../account/accountQueries';

/** Returns whether the replies of `role` are put into German before they are sent. */
export function useIsReplyTranslated(role) {
  const { data: account } = useAccount();
  return role === 'seeker' && Boolean(account?.isTranslatorAvailable) && account.language !== 'de';
}
