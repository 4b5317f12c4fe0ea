import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { ConfirmDialog } from '../../components/modal/ConfirmDialog';
import { Sheet, SheetBody } from '../../components/modal/Sheet';
import { useActionAfterClose } from '../../hooks/useActionAfterClose';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useCreateBlock } from './blockMutations';
import { ReportSheet } from './ReportSheet';

function BlockDialog({ applicationId, isVisible, onClose }) {
  const { t } = useTranslation();
  const creation = useCreateBlock();
  return (
    <ConfirmDialog
      isDestructive
      isVisible={isVisible}
      title={t('blocks.confirmTitle')}
      message={t('blocks.confirmMessage')}
      confirmLabel={t('blocks.confirm')}
      isBusy={creation.isPending}
      error={creation.error}
      onConfirm={() => creation.mutate(applicationId, { onSuccess: onClose })}
      onClose={onClose}
      onHidden={creation.reset}
    />
  );
}

/** The header button that reports or blocks the other party of `application`, while one exists. */
export function ContactMenu({ application }) {
  const { t } = useTranslation();
  const menu = useDisclosure();
  const reportSheet = useDisclosure();
  const blockDialog = useDisclosure();
  const { closeAndRun, handleHidden } = useActionAfterClose(menu.close);
  if (!application?.listingId || application.applicant === null) return null;

  return (
    <>
      <IconButton icon="flag-outline" label={t('safety.menu')} onPress={menu.open} />
      <Sheet
        title={t('safety.menu')}
        isVisible={menu.isVisible}
        onClose={menu.close}
        onHidden={handleHidden}
      >
        <SheetBody>
          <MenuGroup>
            <MenuRow
              icon="flag-outline"
              title={t('reports.titles.application')}
              onPress={() => closeAndRun(reportSheet.open)}
            />
            {!application.blockId && (
              <MenuRow
                icon="account-cancel-outline"
                tone="danger"
                title={t('blocks.block')}
                onPress={() => closeAndRun(blockDialog.open)}
              />
            )}
          </MenuGroup>
        </SheetBody>
      </Sheet>
      <ReportSheet
        subjectType="application"
        subjectId={application.id}
        isVisible={reportSheet.isVisible}
        onClose={reportSheet.close}
      />
      <BlockDialog
        applicationId={application.id}
        isVisible={blockDialog.isVisible}
        onClose={blockDialog.close}
      />
    </>
  );
}
