import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable } from 'react-native';

import { createListingBodyPhotoRefsMax as PLUS_PHOTO_LIMIT } from '../../api/generated/schemas';
import { Icon } from '../../components/Icon';
import { ConfirmDialog } from '../../components/modal/ConfirmDialog';
import { Text } from '../../components/Text';
import { useActionAfterClose } from '../../hooks/useActionAfterClose';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { FileSourceSheet } from '../uploads/FileSourceSheet';

function UpgradeDialog({ limit, isVisible, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeAndRun, handleHidden } = useActionAfterClose(onClose);
  const openPaywall = () => navigation.navigate('Paywall', { reason: 'photos' });

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('listingForm.photos.limitReached')}
      message={t('listingForm.photos.upgradeMessage', { limit, plusLimit: PLUS_PHOTO_LIMIT })}
      confirmLabel={t('listingForm.photos.upgrade')}
      onConfirm={() => closeAndRun(openPaywall)}
      onClose={onClose}
      onHidden={handleHidden}
    />
  );
}

/** Picks as many photos as the account's limit leaves, and offers Plus at the free limit. */
export function AddPhotosButton({ account, photoCount, onPicked }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sourceSheet = useDisclosure();
  const upgradeDialog = useDisclosure();
  const remainingCount = account ? account.photoLimit - photoCount : 0;
  const isAtPlusLimit = remainingCount <= 0 && account?.plan === 'plus';
  const isDisabled = !account || !isOnline || isAtPlusLimit;
  const label = t('listingForm.photos.add');

  function getHint() {
    if (!isOnline) return t('uploads.offline');
    if (isAtPlusLimit) return t('listingForm.photos.limitReached');
    return t('listingForm.photos.hint');
  }

  function handlePress() {
    Keyboard.dismiss();
    if (remainingCount > 0) sourceSheet.open();
    else upgradeDialog.open();
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint={getHint()}
        disabled={isDisabled}
        onPress={handlePress}
        className={clsx(
          'items-center gap-1 rounded-card border border-dashed p-4 active:opacity-70',
          isDisabled ? 'border-border-strong bg-input' : 'border-action bg-brand-tint',
        )}
      >
        <Icon name="camera-plus-outline" size="large" color={isDisabled ? 'muted' : 'action'} />
        <Text variant="label" color={isDisabled ? 'muted-strong' : 'action'}>
          {label}
        </Text>
        <Text variant="caption" color="muted-strong" className="text-center">
          {getHint()}
        </Text>
      </Pressable>
      <FileSourceSheet
        isVisible={sourceSheet.isVisible}
        title={label}
        mediaKind="photo"
        limit={remainingCount}
        onPicked={onPicked}
        onClose={sourceSheet.close}
      />
      <UpgradeDialog
        limit={account?.photoLimit}
        isVisible={upgradeDialog.isVisible}
        onClose={upgradeDialog.close}
      />
    </>
  );
}
