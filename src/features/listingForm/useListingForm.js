import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useFormatters } from '../../i18n/useFormatters';
import { ACCOUNT_QUERY_KEY } from '../account/accountQueries';
import { useDraft } from '../drafts/useDraft';
import { getListingDraftKey } from '../ownListings/listingDrafts';
import { useSaveOwnListing, useSubmitListing } from '../ownListings/ownListingMutations';
import { createListingSchema } from './listingSchema';
import { convertValuesToContent, createFormValues, renameFieldErrors } from './listingValues';

/**
 * Creates the form of `listing`, or of a new listing. Every change is kept on the device until the
 * server has it. `onSaved` receives the listing after a submission or a saved draft.
 */
export function useListingForm({ listing, onSaved }) {
  const queryClient = useQueryClient();
  const { formatNumber } = useFormatters();
  const saveListing = useSaveOwnListing();
  const submitListing = useSubmitListing();
  // A new listing keeps its id after a failed submission, so that a retry creates no duplicate.
  const [listingId, setListingId] = useState(listing?.id);
  const draftKey = getListingDraftKey(listingId);
  const { initialDraft, saveDraft, discardDraft } = useDraft(draftKey);

  const defaultValues = useMemo(
    () => initialDraft ?? createFormValues(listing, formatNumber),
    [initialDraft, listing, formatNumber],
  );
  const [changedChoices, setChangedChoices] = useState(null);
  const { country, type } = changedChoices ?? defaultValues;
  const schema = useMemo(
    () => createListingSchema({ country, type, isRequired: true }),
    [country, type],
  );

  function handleChange(values) {
    saveDraft(values);
    if (values.country === country && values.type === type) return;
    setChangedChoices({ country: values.country, type: values.type });
    form.clearFailure();
  }

  /** The server deletes uploads that no listing has used for a while, and does not name them. */
  function removeRestoredUploads() {
    const restoredRefs = initialDraft?.photos.map((photo) => photo.fileRef) ?? [];
    const isKept = ({ fileRef }) =>
      !restoredRefs.includes(fileRef) || listing?.photoRefs.includes(fileRef);
    form.formApi.setFieldValue('photos', (photos) => photos.filter(isKept));
  }

  async function sendValues(values, { isSubmission }) {
    try {
      const content = convertValuesToContent(values);
      const savedListing = await saveListing.mutateAsync({ listingId, content });
      setListingId(savedListing.id);
      discardDraft();
      const needsSubmit = isSubmission && savedListing.allowedActions.includes('submit');
      onSaved(needsSubmit ? await submitListing.mutateAsync(savedListing.id) : savedListing);
    } catch (error) {
      if (error.code === 'unknown_file_ref') removeRestoredUploads();
      if (error.code === 'photo_limit_reached') {
        queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
      }
      throw Object.assign(error, { fieldErrors: renameFieldErrors(error.fieldErrors) });
    }
  }

  const form = useSchemaForm({
    schema,
    defaultValues,
    onChange: handleChange,
    onSubmit: (values) => sendValues(values, { isSubmission: true }),
  });

  const { formApi } = form;
  useEffect(() => {
    if (!changedChoices) return;
    // The rules of these fields depend on the country and the type.
    formApi.validateField('postcode', 'change');
    formApi.validateField('availableUntil', 'change');
  }, [formApi, changedChoices]);

  return {
    form,
    draftKey,
    isRestored: Boolean(initialDraft),
    isSending: saveListing.isPending || submitListing.isPending,
    discardDraft,
    saveAsDraft: () =>
      form.submitWith({
        schema: createListingSchema({ country, type, isRequired: false }),
        onSubmit: (values) => sendValues(values, { isSubmission: false }),
      }),
  };
}
