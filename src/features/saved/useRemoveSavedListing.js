import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/Toast';
import { playSelectionHaptic } from '../../utils/haptics';
import { useSetListingSaved } from './savedMutations';

/** Returns the function that removes an entry of the saved list and offers to undo that. */
export function useRemoveSavedListing() {
  const { t } = useTranslation();
  const { mutate } = useSetListingSaved();
  return ({ listingId, listing }) => {
    playSelectionHaptic();
    mutate({ listingId, listing, isSaved: false });
    showToast({
      message: t('saved.removed'),
      actionLabel: t('common.undo'),
      onAction: () => mutate({ listingId, listing, isSaved: true }),
    });
  };
}
