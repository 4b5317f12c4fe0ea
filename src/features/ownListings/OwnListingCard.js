import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListingSummaryRow } from '../listings/ListingSummaryRow';
import { useListingTexts } from '../listings/useListingTexts';
import { UnreadBadge } from '../replies/UnreadBadge';
import { useHasUnsavedInput } from './listingDrafts';
import { STATE_APPEARANCES } from './listingStates';
import { RejectReason } from './RejectReason';

function StateBadges({ listing }) {
  const { t } = useTranslation();
  const hasUnsavedInput = useHasUnsavedInput(listing.id);
  if (listing.takenDownAt) {
    return <Badge tone="danger" icon="cancel" label={t('ownListings.takenDown')} />;
  }
  return (
    <>
      <Badge
        {...STATE_APPEARANCES[listing.state]}
        label={t(`ownListings.states.${listing.state}`)}
      />
      <UnreadBadge count={listing.unreadMessageCount} />
      {hasUnsavedInput && listing.allowedActions.includes('edit') && (
        <Badge tone="info" label={t('ownListings.unsavedChanges')} />
      )}
    </>
  );
}

function InboxButton({ listing: { id, applicationCount, newApplicationCount } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const total = t('ownListings.applicationCount', { count: applicationCount });
  const label =
    newApplicationCount > 0
      ? t('ownListings.withNewCount', { total, count: newApplicationCount })
      : total;
  return (
    <Button
      variant={newApplicationCount > 0 ? 'tinted' : 'secondary'}
      size="compact"
      icon="inbox-outline"
      label={label}
      onPress={() => navigation.navigate('ListingInbox', { listingId: id })}
      className="shrink grow-[100]"
    />
  );
}

const EDIT_LABEL_KEYS = {
  published: 'common.edit',
  rejected: 'ownListings.editAndResubmit',
  draft: 'ownListings.continueEditing',
};

export const OwnListingCard = memo(function OwnListingCard({ listing, onShowActions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatHeadline } = useListingTexts();
  const openScreen = (route) => navigation.navigate(route, { listingId: listing.id });
  const hasInbox = listing.state === 'published' || listing.applicationCount > 0;
  const editLabelKey = listing.allowedActions.includes('edit') && EDIT_LABEL_KEYS[listing.state];
  const hasButtons = Boolean(hasInbox || editLabelKey);

  const footer = (
    <>
      <RejectReason listing={listing} />
      {hasButtons && (
        <View className="flex-row flex-wrap gap-2">
          {hasInbox && <InboxButton listing={listing} />}
          {editLabelKey && (
            <Button
              variant="secondary"
              size="compact"
              label={t(editLabelKey)}
              onPress={() => openScreen('ListingForm')}
              className="shrink grow"
            />
          )}
        </View>
      )}
    </>
  );

  return (
    <ListingSummaryRow
      listing={listing}
      onPress={() => openScreen(listing.state === 'draft' ? 'ListingForm' : 'ListingDetail')}
      badge={<StateBadges listing={listing} />}
      action={
        listing.allowedActions.length > 0 && (
          <IconButton
            icon="dots-vertical"
            color="muted"
            label={t('ownListings.showActions', { title: formatHeadline(listing) })}
            onPress={() => onShowActions(listing)}
          />
        )
      }
      footer={(hasButtons || listing.rejectReason) && footer}
    />
  );
});
