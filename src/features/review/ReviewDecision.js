import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RejectListingBody } from '../../api/generated/schemas';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Notice } from '../../components/feedback/Notice';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { Footer } from '../../components/layout/Footer';
import { ReasonDialog } from '../../components/modal/ReasonDialog';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useApproveListing, useRejectListing } from './reviewMutations';

const SUGGESTED_REASONS = ['photos', 'details', 'payment'];

/** The footer that approves or rejects `listing`. `onDecided` gets 'approved' or 'rejected'. */
export function ReviewDecision({ listing, onDecided }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const approval = useApproveListing(listing.id);
  const rejection = useRejectListing(listing.id);
  const reasonDialog = useDisclosure();
  // A refetch can replace the content unnoticed, so a decision names the acknowledged revision.
  const [revision, setRevision] = useState(listing.revision);
  const isDeciding = [approval, rejection].some(
    ({ isPending, isSuccess }) => isPending || isSuccess,
  );

  function acknowledgeRevision() {
    approval.reset();
    setRevision(listing.revision);
  }

  async function rejectListing(reason) {
    await rejection.mutateAsync({ revision, reason });
    reasonDialog.close();
  }

  function renderControls() {
    if (listing.isOwn) return <Notice message={t('errors.own_listing_decision')} />;
    if (!isDeciding && !listing.allowedActions.includes('approve')) {
      return <Notice message={t('review.noLongerPending')} />;
    }
    if (listing.revision !== revision) {
      return (
        <>
          <Notice tone="warning" message={t('errors.listing_changed')} />
          <Button
            variant="secondary"
            label={t('review.acknowledge')}
            onPress={acknowledgeRevision}
          />
        </>
      );
    }
    return (
      <>
        <OfflineBanner message={t('errors.unreachable')} />
        {isOnline && <ErrorNotice error={approval.error} />}
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            label={t('review.reject')}
            isDisabled={!isOnline || isDeciding}
            onPress={reasonDialog.open}
            className="flex-1"
          />
          <Button
            label={t('review.approve')}
            isBusy={approval.isPending}
            isDisabled={!isOnline || isDeciding}
            onPress={() =>
              approval.mutate({ revision }, { onSuccess: () => onDecided('approved') })
            }
            className="flex-1"
          />
        </View>
      </>
    );
  }

  return (
    <>
      <Footer>{renderControls()}</Footer>
      <ReasonDialog
        isVisible={reasonDialog.isVisible}
        title={t('review.rejectTitle')}
        message={t('review.rejectMessage')}
        confirmLabel={t('review.confirmRejection')}
        apiSchema={RejectListingBody.shape.reason}
        suggestions={SUGGESTED_REASONS.map((name) => ({
          label: t(`review.reasons.${name}.label`),
          text: t(`review.reasons.${name}.text`),
        }))}
        onConfirm={rejectListing}
        onClose={reasonDialog.close}
        onHidden={() => rejection.isSuccess && onDecided('rejected')}
      />
    </>
  );
}
