import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback/Notice';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormLayout } from '../../components/form/FormLayout';
import { HOME_TYPES } from '../listings/homeTypes';
import { RejectReason } from '../ownListings/RejectReason';
import { AddressSection } from './AddressSection';
import { ChecksSection } from './ChecksSection';
import { DetailsSection } from './DetailsSection';
import { InterruptedUploadsNotice } from './InterruptedUploadsNotice';
import { ListingFormActions } from './ListingFormActions';
import { PhotosSection } from './PhotosSection';
import { RentSection } from './RentSection';
import { RestoredInputNotice } from './RestoredInputNotice';
import { useListingForm } from './useListingForm';

/** Edits `listing`, or a new one. After `onDiscarded` the caller mounts a fresh form. */
export function ListingForm({ listing, onSaved, onDiscarded }) {
  const { t } = useTranslation();
  const { form, draftKey, isRestored, isSending, discardDraft, saveAsDraft } = useListingForm({
    listing,
    onSaved,
  });
  const state = listing?.state ?? 'draft';

  function handleDiscard() {
    discardDraft();
    onDiscarded();
  }

  return (
    <FormLayout
      form={form}
      footer={
        <ListingFormActions
          state={state}
          draftKey={draftKey}
          isSending={isSending}
          onSaveDraft={saveAsDraft}
        />
      }
    >
      {state === 'published' && (
        <Notice tone="warning" message={t('listingForm.publishedWarning')} />
      )}
      {listing && <RejectReason listing={listing} />}
      {isRestored && <RestoredInputNotice onDiscard={handleDiscard} />}
      <InterruptedUploadsNotice draftKey={draftKey} />
      <ChoiceField
        name="type"
        label={t('listingForm.type')}
        options={HOME_TYPES.map((value) => ({ value, label: t(`homeTypes.${value}`) }))}
      />
      <AddressSection />
      <PhotosSection draftKey={draftKey} />
      <RentSection />
      <DetailsSection />
      <ChecksSection />
    </FormLayout>
  );
}
