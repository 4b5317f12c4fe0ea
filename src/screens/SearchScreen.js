import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../components/Button';
import { StatusBarBackdrop } from '../components/layout/BrandBand';
import { Screen } from '../components/layout/Screen';
import { SaveSearchButton } from '../features/alerts/SaveSearchButton';
import { NotificationBell } from '../features/notifications/NotificationBell';
import { FilterSheet } from '../features/search/FilterSheet';
import { SearchHeader } from '../features/search/SearchHeader';
import { SearchMap } from '../features/search/SearchMap';
import { SearchResultList } from '../features/search/SearchResultList';
import { useMapSwitch } from '../features/search/useMapSwitch';
import { useSearch } from '../features/search/useSearch';
import { useDisclosure } from '../hooks/useDisclosure';

/** The route parameter `request`, `{ id, filters }`, replaces the current search. */
export function SearchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const search = useSearch();
  const filterSheet = useDisclosure();
  const [filterName, setFilterName] = useState(null);
  const { isMapShown, toggleMap } = useMapSwitch();
  const openListing = useCallback(
    (listingId) => navigation.navigate('ListingDetail', { listingId }),
    [navigation],
  );
  const request = route.params?.request;
  const replaceFilters = useEffectEvent(search.replaceFilters);

  useEffect(() => {
    if (request) replaceFilters(request.filters);
  }, [request]);

  function openFilter(name) {
    setFilterName(name);
    filterSheet.open();
  }

  const header = (
    <SearchHeader
      search={search}
      isCompact={isMapShown}
      onOpenFilter={openFilter}
      action={<NotificationBell onPress={() => navigation.navigate('Notifications')} />}
    />
  );
  return (
    <Screen statusBarStyle="light">
      {isMapShown ? (
        <>
          {header}
          <SearchMap search={search} onOpenListing={openListing} />
        </>
      ) : (
        // The key starts a requested search at the top of its results.
        <SearchResultList
          key={request?.id}
          search={search}
          header={header}
          onOpenListing={openListing}
        />
      )}
      <View
        pointerEvents="box-none"
        className="absolute inset-x-gutter bottom-gap flex-row justify-center gap-2"
      >
        <Button
          isPill
          size="compact"
          variant="dark"
          icon={isMapShown ? 'format-list-bulleted' : 'map-outline'}
          label={isMapShown ? t('search.list') : t('search.map')}
          onPress={toggleMap}
        />
        <SaveSearchButton
          search={search}
          onManage={() => navigation.navigate('Saved', { section: 'searches' })}
        />
      </View>
      <StatusBarBackdrop />
      <FilterSheet
        search={search}
        filterName={filterName}
        isVisible={filterSheet.isVisible}
        onClose={filterSheet.close}
      />
    </Screen>
  );
}
