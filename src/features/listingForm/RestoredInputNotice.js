import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/feedback/Notice';
import { ConfirmDialog } from '../../components/modal/ConfirmDialog';
import { useDisclosure } from '../../hooks/useDisclosure';

export function RestoredInputNotice({ onDiscard }) {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const isConfirmedRef = useRef(false);

  function handleConfirm() {
    isConfirmedRef.current = true;
    dialog.close();
  }

  return (
    <>
      <Notice icon="history" message={t('listingForm.restored')}>
        <Button
          variant="secondary"
          size="compact"
          label={t('listingForm.discardChanges')}
          onPress={dialog.open}
        />
      </Notice>
      <ConfirmDialog
        isDestructive
        isVisible={dialog.isVisible}
        title={t('listingForm.discardTitle')}
        confirmLabel={t('listingForm.discard')}
        onConfirm={handleConfirm}
        onClose={dialog.close}
        // Discarding unmounts this dialog, so it waits for the end of the animation.
        onHidden={() => isConfirmedRef.current && onDiscard()}
      />
    </>
  );
}
