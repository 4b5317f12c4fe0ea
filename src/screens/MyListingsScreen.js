import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../components/Button';
import { EmptyState } from '../components/feedback/EmptyState';
import { PagedList } from '../components/layout/PagedList';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { MenuGroup, MenuRow } from '../components/Menu';
import { useHasUnsavedInput } from '../features/ownListings/listingDrafts';
import { ListingStateTabs } from '../features/ownListings/ListingStateTabs';
import { OwnListingActions } from '../features/ownListings/OwnListingActions';
import { OwnListingCard } from '../features/ownListings/OwnListingCard';
import { ALL_STATES, useOwnListings } from '../features/ownListings/ownListingQueries';
import { SuspensionNotice } from '../features/safety/SuspensionNotice';
import { useIsSuspended } from '../features/safety/useIsSuspended';
import { useDisclosure } from '../hooks/useDisclosure';

export function MyListingsScreen({ navigation }) {
  const { t } = useTranslation();
  const [state, setState] = useState(ALL_STATES);
  const query = useOwnListings(state);
  const isSuspended = useIsSuspended();
  const hasUnfinishedListing = useHasUnsavedInput();
  const [selectedListing, setSelectedListing] = useState(null);
  const { isVisible: areActionsVisible, open: openActions, close: closeActions } = useDisclosure();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const openNewForm = () => navigation.navigate('ListingForm');
  const showActions = useCallback(
    (listing) => {
      setSelectedListing(listing);
      openActions();
    },
    [openActions],
  );

  const unfinishedListingRow = (
    <View className="px-gutter pt-gap">
      <MenuGroup>
        <MenuRow
          icon="history"
          title={t('ownListings.unfinished')}
          description={t('ownListings.continueEditing')}
          onPress={openNewForm}
        />
      </MenuGroup>
    </View>
  );

  const emptyState =
    state === ALL_STATES ? (
      <EmptyState
        icon="home-plus-outline"
        message={t('ownListings.empty')}
        actionLabel={t('ownListings.create')}
        onAction={openNewForm}
      />
    ) : (
      <EmptyState
        icon="filter-outline"
        message={t('ownListings.emptyState')}
        actionLabel={t('ownListings.showAll')}
        onAction={() => setState(ALL_STATES)}
      />
    );

  return (
    <Screen>
      <ScreenHeader
        isTab
        title={t('tabs.MyListings')}
        actions={
          <Button
            size="compact"
            icon="plus"
            label={t('ownListings.new')}
            accessibilityLabel={t('listingForm.newTitle')}
            isDisabled={isSuspended}
            onPress={openNewForm}
          />
        }
      />
      <ListingStateTabs value={state} onChange={setState} />
      <PagedList
        key={state}
        ref={listRef}
        query={query}
        header={
          <>
            <SuspensionNotice className="mx-gutter mt-gap" />
            {hasUnfinishedListing && !isSuspended && unfinishedListingRow}
          </>
        }
        renderItem={(listing) => <OwnListingCard listing={listing} onShowActions={showActions} />}
        emptyState={isSuspended ? null : emptyState}
      />
      {selectedListing && (
        <OwnListingActions
          listing={selectedListing}
          isVisible={areActionsVisible}
          onClose={closeActions}
        />
      )}
    </Screen>
  );
}
