import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { StatusBarBackdrop } from '../components/layout/BrandBand';
import { Screen } from '../components/layout/Screen';
import { FilterSheet } from '../features/search/FilterSheet';
import { SearchHeader } from '../features/search/SearchHeader';
import { SearchMap } from '../features/search/SearchMap';
import { SearchResultList } from '../features/search/SearchResultList';
import { useMapSwitch } from '../features/search/useMapSwitch';
import { useSearch } from '../features/search/useSearch';
import { useDisclosure } from '../hooks/useDisclosure';

export function SearchScreen({ navigation }) {
  const { t } = useTranslation();
  const search = useSearch();
  const filterSheet = useDisclosure();
  const [filterName, setFilterName] = useState(null);
  const { isMapShown, toggleMap } = useMapSwitch();
  const openListing = useCallback(
    (listingId) => navigation.navigate('ListingDetail', { listingId }),
    [navigation],
  );

  function openFilter(name) {
    setFilterName(name);
    filterSheet.open();
  }

  const header = <SearchHeader search={search} isCompact={isMapShown} onOpenFilter={openFilter} />;
  return (
    <Screen statusBarStyle="light">
      {isMapShown ? (
        <>
          {header}
          <SearchMap search={search} onOpenListing={openListing} />
        </>
      ) : (
        <SearchResultList search={search} header={header} onOpenListing={openListing} />
      )}
      <Button
        isPill
        variant="dark"
        icon={isMapShown ? 'format-list-bulleted' : 'map-outline'}
        label={isMapShown ? t('search.list') : t('search.map')}
        onPress={toggleMap}
        className="absolute bottom-gap self-center"
      />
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
