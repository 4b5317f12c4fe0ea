import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback/Notice';
import { useFormField } from '../../components/form/FormProvider';
import { usePhotoUploads } from './usePhotoUploads';

/**
 * The upload queue ends with the process. So the draft stores the queue's length, and a form that
 * opens with a shorter queue reports the difference.
 */
export function InterruptedUploadsNotice({ draftKey }) {
  const { t } = useTranslation();
  const uploadCount = usePhotoUploads(draftKey).uploads.length;
  const { value: storedCount, handleChange } = useFormField('unfinishedUploadCount');
  const [interruptedCount] = useState(storedCount - uploadCount);

  useEffect(() => {
    if (storedCount !== uploadCount) handleChange(uploadCount);
  }, [storedCount, uploadCount, handleChange]);

  if (interruptedCount <= 0) return null;
  return (
    <Notice
      tone="warning"
      message={t('listingForm.photos.interrupted', { photoCount: interruptedCount })}
    />
  );
}
