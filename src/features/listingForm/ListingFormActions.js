import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePhotoUploads } from './usePhotoUploads';

export function ListingFormActions({ state, draftKey, isSending, onSaveDraft }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasUnfinishedUploads = usePhotoUploads(draftKey).uploads.length > 0;
  const isDisabled = !isOnline || hasUnfinishedUploads || isSending;
  const isEdit = state === 'published' || state === 'pending';
  return (
    <>
      <OfflineBanner message={t('listingForm.offline')} />
      {isOnline && hasUnfinishedUploads && (
        <Text variant="caption" color="muted" aria-live="polite" className="text-center">
          {t('listingForm.unfinishedUploads')}
        </Text>
      )}
      <View className="flex-row gap-2">
        {state === 'draft' && (
          <Button
            variant="secondary"
            size="compact"
            label={t('listingForm.saveDraft')}
            isDisabled={isDisabled}
            onPress={onSaveDraft}
            className="max-w-[42%]"
          />
        )}
        <SubmitButton
          label={isEdit ? t('listingForm.saveAndSubmit') : t('ownListings.submit')}
          isDisabled={isDisabled}
          className="flex-1"
        />
      </View>
    </>
  );
}
