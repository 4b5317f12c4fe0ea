import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/modal/ConfirmDialog';
import { useCloseListing } from './ownListingMutations';

/** Asks, closes the listing and then calls `onClose`. Other props go to the `ConfirmDialog`. */
export function CloseListingDialog({ listingId, onClose, ...dialogProps }) {
  const { t } = useTranslation();
  const closeListing = useCloseListing();
  return (
    <ConfirmDialog
      isDestructive
      title={t('ownListings.closeTitle')}
      message={t('ownListings.closeMessage')}
      confirmLabel={t('ownListings.close')}
      isBusy={closeListing.isPending}
      error={closeListing.error}
      onConfirm={() => closeListing.mutate(listingId, { onSuccess: onClose })}
      onClose={onClose}
      onHidden={closeListing.reset}
      {...dialogProps}
    />
  );
}
