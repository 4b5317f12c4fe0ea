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

/** The route parameter `filters` replaces the current search. */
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
  const requestedFilters = route.params?.filters;
  const replaceFilters = useEffectEvent(search.replaceFilters);

  useEffect(() => {
    if (requestedFilters) replaceFilters(requestedFilters);
  }, [requestedFilters]);

  function openFilter(name) {
    setFilterName(name);
    filterSheet.open();
  }

  const bell = <NotificationBell onPress={() => navigation.navigate('Notifications')} />;
  const manageSearches = () => navigation.navigate('Saved', { section: 'searches' });
  return (
    <Screen statusBarStyle="light">
      {/* The list stays mounted under the map, which keeps its scroll position. */}
      <View collapsable={false} aria-hidden={isMapShown} className="flex-1">
        <SearchResultList
          search={search}
          header={<SearchHeader search={search} onOpenFilter={openFilter} action={bell} />}
          action={<SaveSearchButton search={search} onManage={manageSearches} />}
          onOpenListing={openListing}
        />
      </View>
      {isMapShown && (
        <View collapsable={false} className="absolute size-full bg-page">
          <SearchHeader isCompact search={search} onOpenFilter={openFilter} />
          <SearchMap search={search} onOpenListing={openListing} />
        </View>
      )}
      <View pointerEvents="box-none" className="absolute inset-x-gutter bottom-gap items-center">
        <Button
          isPill
          size="compact"
          variant="dark"
          icon={isMapShown ? 'format-list-bulleted' : 'map-outline'}
          label={isMapShown ? t('search.list') : t('search.map')}
          onPress={toggleMap}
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
