import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/feedback/EmptyState';
import { IconButton } from '../components/IconButton';
import { PagedList } from '../components/layout/PagedList';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { StatusTabs } from '../components/StatusTabs';
import { ALL_STATUSES } from '../features/applications/applicationQueries';
import { EmptyFilterState } from '../features/applications/EmptyFilterState';
import { STATUS_APPEARANCES } from '../features/applications/statusAppearances';
import { ApplicantCard } from '../features/inbox/ApplicantCard';
import { useInbox } from '../features/inbox/inboxQueries';
import { SelectionFooter } from '../features/inbox/SelectionFooter';
import { useDeclineSelection } from '../features/inbox/useDeclineSelection';
import { useListing } from '../features/listings/listingQueries';
import { useListingTexts } from '../features/listings/useListingTexts';

const FILTERS = [ALL_STATUSES, ...Object.keys(STATUS_APPEARANCES)];

function InboxHeader({ listingId, selection }) {
  const { t } = useTranslation();
  const { formatHeadline } = useListingTexts();
  const { data: listing } = useListing(listingId);
  const selectButton = (
    <IconButton
      icon={selection.isActive ? 'close' : 'checkbox-multiple-marked-outline'}
      label={selection.isActive ? t('common.cancel') : t('inbox.selection.start')}
      onPress={selection.isActive ? selection.exitSelection : selection.selectNone}
    />
  );
  return (
    <ScreenHeader
      title={listing ? formatHeadline(listing) : t('tabs.Applications')}
      actions={(selection.isActive || selection.canStart) && selectButton}
    />
  );
}

export function ListingInboxScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { listingId } = route.params;
  const [status, setStatus] = useState(ALL_STATUSES);
  const { query, counts } = useInbox({ listingId, status });
  const selection = useDeclineSelection(query);

  function changeFilter(nextStatus) {
    selection.exitSelection();
    setStatus(nextStatus);
  }

  const options = FILTERS.filter((value) => value === status || counts?.[value] !== 0).map(
    (value) => ({ value, label: t(`inbox.status.${value}`), count: counts?.[value] }),
  );
  const emptyState = counts?.all ? (
    <EmptyFilterState onShowAll={() => changeFilter(ALL_STATUSES)} />
  ) : (
    <EmptyState
      icon="inbox-outline"
      title={t('applications.empty.title')}
      message={t('inbox.empty.message')}
      actionLabel={t('inbox.empty.viewListing')}
      onAction={() => navigation.navigate('ListingDetail', { listingId }, { pop: true })}
    />
  );

  return (
    <Screen>
      <InboxHeader listingId={listingId} selection={selection} />
      {counts?.all !== 0 && <StatusTabs options={options} value={status} onChange={changeFilter} />}
      <PagedList
        key={status}
        query={query}
        emptyState={emptyState}
        renderItem={(application) => (
          <ApplicantCard
            application={application}
            isSelecting={selection.isActive}
            isSelected={selection.isSelected(application)}
            onToggle={selection.toggleId}
          />
        )}
      />
      <SelectionFooter listingId={listingId} selection={selection} />
    </Screen>
  );
}
