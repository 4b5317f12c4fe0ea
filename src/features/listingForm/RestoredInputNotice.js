import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/feedback/Notice';
import { ConfirmDialog } from '../../components/modal/ConfirmDialog';
import { useActionAfterClose } from '../../hooks/useActionAfterClose';
import { useDisclosure } from '../../hooks/useDisclosure';

export function RestoredInputNotice({ onDiscard }) {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const { closeAndRun, handleHidden } = useActionAfterClose(dialog.close);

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
        onConfirm={() => closeAndRun(onDiscard)}
        onClose={dialog.close}
        onHidden={handleHidden}
      />
    </>
  );
}
