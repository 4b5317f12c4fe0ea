import { useStore } from 'react-redux';

import { useFormContext } from '../../components/form/FormProvider';
import { draftSaved, selectDraft } from '../drafts/draftsSlice';
import { useUploadQueue } from '../uploads/useUploadQueue';

/** An upload can outlive the form, so a finished one is added to the stored draft. */
export function usePhotoUploads(draftKey) {
  const store = useStore();
  const { formApi } = useFormContext();

  function addPhotoToDraft({ fileRef, photo }) {
    const values = selectDraft(store.getState(), draftKey) ?? formApi.state.values;
    const photos = [...values.photos, { ...photo, fileRef }];
    const unfinishedUploadCount = values.unfinishedUploadCount - 1;
    store.dispatch(
      draftSaved({ key: draftKey, values: { ...values, photos, unfinishedUploadCount } }),
    );
  }

  return useUploadQueue({ queueName: draftKey, mediaKind: 'photo', onUploaded: addPhotoToDraft });
}
