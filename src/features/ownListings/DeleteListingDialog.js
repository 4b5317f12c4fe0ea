import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/modal/ConfirmDialog';
import { useDeleteListing } from './ownListingMutations';

export function DeleteListingDialog({ listingId, isVisible, onClose }) {
  const { t } = useTranslation();
  const deleteListing = useDeleteListing();
  return (
    <ConfirmDialog
      isDestructive
      isVisible={isVisible}
      title={t('ownListings.deleteTitle')}
      message={t('ownListings.deleteMessage')}
      confirmLabel={t('common.delete')}
      isBusy={deleteListing.isPending}
      error={deleteListing.error}
      onConfirm={() => deleteListing.mutate(listingId, { onSuccess: onClose })}
      onClose={onClose}
      onHidden={deleteListing.reset}
    />
  );
}
