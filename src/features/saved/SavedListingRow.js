import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ListingSummaryRow } from '../listings/ListingSummaryRow';
import { VerdictBadge } from '../listings/VerdictBadge';

/** `entry.listing` is null while an edit is in review, and after a takedown. */
export function SavedListingRow({ entry: { listing, isAvailable }, onOpen, onRemove }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const badge = isAvailable ? (
    <VerdictBadge verdict={listing.fairPrice.verdict} />
  ) : (
    <Badge icon="cancel" label={t('saved.unavailable')} />
  );
  return (
    <ListingSummaryRow
      listing={listing}
      fallbackTitle={t('saved.hiddenListing')}
      badge={badge}
      onPress={listing ? onOpen : undefined}
      action={
        <IconButton
          icon="heart"
          color="brand"
          label={t('saved.remove')}
          isDisabled={!isOnline}
          onPress={onRemove}
        />
      }
    />
  );
}
