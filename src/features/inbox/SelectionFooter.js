import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { showToast } from '../../components/feedback/Toast';
import { Footer } from '../../components/layout/Footer';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDeclineApplications } from './inboxMutations';
import { ReplySheet } from './ReplySheet';

/** Declines the selected applications. Its sheet stays mounted, to close after `selection` ends. */
export function SelectionFooter({ listingId, selection }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const decline = useDeclineApplications(listingId);
  const sheet = useDisclosure();
  // The ids that the sheet confirms; live updates must not change them.
  const [applicationIds, setApplicationIds] = useState([]);
  const selectedCount = selection.selectedIds.length;
  usePreventRemove(selection.isActive, selection.exit);

  function openSheet() {
    setApplicationIds(selection.selectedIds);
    sheet.open();
  }

  async function declineSelection({ listerNote }) {
    const declinedIds = await decline.mutateAsync({ applicationIds, listerNote });
    sheet.close();
    selection.exit();
    showToast({ message: t('inbox.selection.declined', { total: declinedIds.length }) });
  }

  return (
    <>
      {selection.isActive && (
        <Footer className="flex-row flex-wrap">
          <Button
            variant="secondary"
            label={selection.isComplete ? t('inbox.selection.none') : t('inbox.selection.all')}
            isDisabled={!isOnline}
            onPress={selection.isComplete ? selection.selectNone : selection.selectAll}
            className="grow"
          />
          <Button
            variant="danger"
            label={t('inbox.selection.decline', { total: selectedCount })}
            isDisabled={!isOnline || selectedCount === 0}
            onPress={openSheet}
            className="grow"
          />
        </Footer>
      )}
      <ReplySheet
        status="declined"
        recipients={t('inbox.selection.count', { total: applicationIds.length })}
        draftKey={`listing:${listingId}`}
        isVisible={sheet.isVisible}
        onSend={declineSelection}
        onClose={sheet.close}
      />
    </>
  );
}
