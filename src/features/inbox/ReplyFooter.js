import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { Notice } from '../../components/feedback/Notice';
import { showToast } from '../../components/feedback/Toast';
import { Footer } from '../../components/layout/Footer';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useListing } from '../listings/listingQueries';
import { CloseListingDialog } from '../ownListings/CloseListingDialog';
import { useProposeViewing } from '../replies/viewingMutations';
import { useUpdateReceivedApplication } from './inboxMutations';
import { INBOX_QUERY_KEY } from './inboxQueries';
import { LastInvitationButton, storeLastInvitation } from './LastInvitationButton';
import { ReplySheet } from './ReplySheet';

const STATUS_BY_ACTION = { decline: 'declined', accept: 'accepted', invite: 'invited' };

function ReplyButtons({ statuses, isContactUnavailable, onReply }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Footer className="flex-row flex-wrap">
      {isContactUnavailable && (
        <Notice
          tone="neutral"
          icon="account-cancel-outline"
          message={t('errors.contact_unavailable')}
          className="w-full"
        />
      )}
      {statuses.map((status, index) => (
        <Button
          key={status}
          variant={status !== 'declined' && index === statuses.length - 1 ? 'primary' : 'secondary'}
          label={t(`inbox.reply.${status}.open`)}
          isDisabled={!isOnline}
          onPress={() => onReply(status)}
          className={status === 'invited' ? 'w-full' : 'flex-1'}
        />
      ))}
    </Footer>
  );
}

/**
 * The replies that the server allows. A decline returns to the inbox, and an acceptance offers to
 * close the listing.
 */
export function ReplyFooter({ application }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { id, listingId, status, applicant, allowedActions, blockId } = application;
  const isOnline = useIsOnline();
  const { data: listing } = useListing(listingId);
  const update = useUpdateReceivedApplication(id);
  const proposal = useProposeViewing({ applicationId: id, listQueryKey: INBOX_QUERY_KEY });
  const sheet = useDisclosure();
  const closeDialog = useDisclosure();
  const [replyStatus, setReplyStatus] = useState('invited');
  const replyStatuses = Object.keys(STATUS_BY_ACTION)
    .filter((action) => allowedActions.includes(action))
    .map((action) => STATUS_BY_ACTION[action]);
  const canCloseListing = status === 'accepted' && listing?.allowedActions?.includes('close');
  // The lister's own block and a deleted account each have a notice above the profile.
  const isContactUnavailable = Boolean(applicant) && !blockId && !allowedActions.includes('accept');

  function openSheet(nextStatus) {
    setReplyStatus(nextStatus);
    sheet.open();
  }

  async function sendReply({ listerNote, date, time }) {
    if (date) await proposal.mutateAsync({ date, time, listerNote });
    else await update.mutateAsync({ status: replyStatus, listerNote });
    if (replyStatus === 'invited' && (date || listerNote)) {
      dispatch(storeLastInvitation(listingId, { date, time, listerNote }));
    }
    sheet.close();
    showToast({ message: t('inbox.reply.sent') });
  }

  function handleSheetHidden() {
    if (status === 'declined') navigation.goBack();
    else if (canCloseListing) closeDialog.open();
  }

  return (
    <>
      {replyStatuses.length > 0 && (
        <ReplyButtons
          statuses={replyStatuses}
          isContactUnavailable={isContactUnavailable}
          onReply={openSheet}
        />
      )}
      {canCloseListing && (
        <Footer>
          <Button
            variant="secondary"
            label={t('ownListings.close')}
            isDisabled={!isOnline}
            onPress={closeDialog.open}
          />
        </Footer>
      )}
      <ReplySheet
        status={replyStatus}
        recipients={applicant?.displayName}
        draftKey={`application:${id}`}
        isVisible={sheet.isVisible}
        onSend={sendReply}
        onClose={sheet.close}
        onHidden={handleSheetHidden}
      >
        {replyStatus === 'invited' && <LastInvitationButton listingId={listingId} />}
      </ReplySheet>
      <CloseListingDialog
        listingId={listingId}
        cancelLabel={t('inbox.keepListingOpen')}
        isVisible={closeDialog.isVisible}
        onClose={closeDialog.close}
      />
    </>
  );
}
