import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { showToast } from '../../components/feedback/Toast';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Sheet, SheetBody } from '../../components/modal/Sheet';
import { useActionAfterClose } from '../../hooks/useActionAfterClose';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/errorMessages';
import { colors } from '../../styles/tokens';
import { playSuccessHaptic } from '../../utils/haptics';
import { useListingTexts } from '../listings/useListingTexts';
import { CloseListingDialog } from './CloseListingDialog';
import { DeleteListingDialog } from './DeleteListingDialog';
import { useHasUnsavedInput } from './listingDrafts';
import { useSubmitListing } from './ownListingMutations';

/** A sheet with the `allowedActions` of `listing`, and the dialogs that confirm them. */
export function OwnListingActions({ listing, isVisible, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTitle, formatLocation } = useListingTexts();
  const isOnline = useIsOnline();
  const hasUnsavedInput = useHasUnsavedInput(listing.id);
  const submitListing = useSubmitListing();
  const closeDialog = useDisclosure();
  const deleteDialog = useDisclosure();
  const { closeAndRun, handleHidden } = useActionAfterClose(onClose);

  const openForm = () => navigation.navigate('ListingForm', { listingId: listing.id });

  async function submitForReview() {
    try {
      await submitListing.mutateAsync(listing.id);
      playSuccessHaptic();
      showToast({ message: t('ownListings.savedAs.pending') });
    } catch (error) {
      const isIncomplete = error.code === 'invalid_input';
      const message = isIncomplete ? t('ownListings.incomplete') : getErrorMessage(t, error);
      showToast({ message, isError: true });
      if (isIncomplete) openForm();
    }
    onClose();
  }

  const actions = {
    edit: { icon: 'pencil-outline', title: t('common.edit'), onPress: () => closeAndRun(openForm) },
    submit: {
      icon: 'send-outline',
      title: t('ownListings.submit'),
      // Submitting the server's version would leave out the unsaved input.
      onPress: hasUnsavedInput ? () => closeAndRun(openForm) : submitForReview,
      trailing: submitListing.isPending ? <ActivityIndicator color={colors.action} /> : undefined,
    },
    close: {
      icon: 'archive-outline',
      title: t('ownListings.close'),
      onPress: () => closeAndRun(closeDialog.open),
    },
    delete: {
      icon: 'trash-can-outline',
      title: t('common.delete'),
      onPress: () => closeAndRun(deleteDialog.open),
    },
  };

  return (
    <>
      <Sheet
        isVisible={isVisible}
        onClose={onClose}
        onHidden={handleHidden}
        title={formatTitle(listing)}
        subtitle={formatLocation(listing) || undefined}
      >
        <SheetBody>
          <OfflineBanner message={t('errors.unreachable')} />
          <MenuGroup>
            {listing.allowedActions.map((name) => (
              <MenuRow
                key={name}
                {...actions[name]}
                tone={['close', 'delete'].includes(name) ? 'danger' : 'brand'}
                isDisabled={submitListing.isPending || (!isOnline && name !== 'edit')}
              />
            ))}
          </MenuGroup>
        </SheetBody>
      </Sheet>
      <CloseListingDialog
        listingId={listing.id}
        isVisible={closeDialog.isVisible}
        onClose={closeDialog.close}
      />
      <DeleteListingDialog
        listingId={listing.id}
        isVisible={deleteDialog.isVisible}
        onClose={deleteDialog.close}
      />
    </>
  );
}
