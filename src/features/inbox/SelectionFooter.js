import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/feedback/Notice';
import { showToast } from '../../components/feedback/Toast';
import { Footer } from '../../components/layout/Footer';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFormatters } from '../../i18n/useFormatters';
import { preventLineBreaks } from '../../utils/preventLineBreaks';
import { useDeclineApplications } from './inboxMutations';
import { ReplySheet } from './ReplySheet';
import { isInvited } from './useDeclineSelection';

/** Names the selected applicants, and separately those who are already invited. */
function RecipientNames({ applications }) {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const invitedApplications = applications.filter(isInvited);
  const otherApplications = applications.filter((application) => !isInvited(application));
  const getName = ({ applicant }) => applicant?.displayName ?? t('inbox.deletedAccount');
  const joinNames = (rows) => joinParts(rows.map(getName).map(preventLineBreaks));
  return (
    <>
      {otherApplications.length > 0 && (
        <Text numberOfLines={3}>{joinNames(otherApplications)}</Text>
      )}
      {invitedApplications.length > 0 && (
        <Notice
          tone="warning"
          title={t('inbox.selection.alreadyInvited', { total: invitedApplications.length })}
          message={joinNames(invitedApplications)}
        />
      )}
    </>
  );
}

/** Declines the selected applications. Its sheet stays mounted, to close after `selection` ends. */
export function SelectionFooter({ listingId, selection }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const decline = useDeclineApplications(listingId);
  const sheet = useDisclosure();
  // The rows that the sheet confirms; live updates must not change them.
  const [applications, setApplications] = useState([]);
  const selectedCount = selection.selectedRows.length;
  usePreventRemove(selection.isActive, selection.exitSelection);

  function openSheet() {
    setApplications(selection.selectedRows);
    sheet.open();
  }

  async function declineSelection({ listerNote }) {
    const applicationIds = applications.map(({ id }) => id);
    const declinedIds = await decline.mutateAsync({ applicationIds, listerNote });
    sheet.close();
    selection.exitSelection();
    showToast({ message: t('inbox.selection.declined', { total: declinedIds.length }) });
  }

  return (
    <>
      {selection.isActive && (
        <Footer className="flex-row flex-wrap">
          {selection.hasOmittedInvited && (
            <Text variant="caption" color="muted" aria-live="polite" className="w-full text-center">
              {t('inbox.selection.invitedOmitted')}
            </Text>
          )}
          <Button
            variant="secondary"
            label={selection.isComplete ? t('inbox.selection.none') : t('inbox.selection.all')}
            isBusy={selection.isSelectingAll}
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
        recipients={t('inbox.selection.count', { total: applications.length })}
        draftKey={`listing:${listingId}`}
        isVisible={sheet.isVisible}
        onSend={declineSelection}
        onClose={sheet.close}
      >
        <RecipientNames applications={applications} />
      </ReplySheet>
    </>
  );
}
