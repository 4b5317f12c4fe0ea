import { useAccount } from '../account/accountQueries';

export function useIsSuspended() {
  return Boolean(useAccount().data?.suspensionReason);
}
