import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '../../components/feedback/Notice';
import { FieldFrame } from '../../components/form/FieldFrame';
import { useFormContext, useFormField } from '../../components/form/FormProvider';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useAccount } from '../account/accountQueries';
import { selectDraft } from '../drafts/draftsSlice';
import { UploadRow } from '../uploads/UploadRow';
import { AddPhotosButton } from './AddPhotosButton';
import { PhotoGrid } from './PhotoGrid';
import { usePhotoUploads } from './usePhotoUploads';

/** Copies finished uploads from the stored draft into the form. */
function useStoredPhotoSync(draftKey) {
  const { formApi } = useFormContext();
  const storedPhotos = useSelector((state) => selectDraft(state, draftKey)?.photos);
  useEffect(() => {
    if (storedPhotos && storedPhotos !== formApi.getFieldValue('photos')) {
      formApi.setFieldValue('photos', storedPhotos);
    }
  }, [formApi, storedPhotos]);
}

export function PhotosSection({ draftKey }) {
  const { t } = useTranslation();
  const { data: account } = useAccount();
  const { value: photos, errorMessage, handleChange } = useFormField('photos');
  const { uploads, addFiles, retryUpload, removeUpload } = usePhotoUploads(draftKey);
  useStoredPhotoSync(draftKey);
  const photoCount = photos.length + uploads.length;
  const limit = account?.photoLimit;

  return (
    <Section
      title={t('listingForm.photos.title')}
      action={
        limit && <Text color="muted">{t('listingForm.photos.usage', { photoCount, limit })}</Text>
      }
    >
      <FieldFrame name="photos" errorMessage={errorMessage} className="!gap-gap">
        {photoCount > limit && <Notice message={t('listingForm.photos.overLimit', { limit })} />}
        <PhotoGrid photos={photos} onChange={handleChange} />
        {uploads.map((upload) => (
          <UploadRow
            key={upload.id}
            upload={upload}
            onRetry={retryUpload}
            onRemove={removeUpload}
          />
        ))}
        <AddPhotosButton account={account} photoCount={photoCount} onPicked={addFiles} />
      </FieldFrame>
    </Section>
  );
}
