import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listCitiesQueryQueryMax } from '../../api/generated/schemas';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { QueryView } from '../../components/feedback/QueryView';
import { Skeleton, SkeletonGroup } from '../../components/feedback/Skeleton';
import { Input } from '../../components/Input';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { Sheet, SheetBody } from '../../components/modal/Sheet';
import { Text } from '../../components/Text';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormatters } from '../../i18n/useFormatters';
import { getCityName } from './cityNames';
import { useCities } from './cityQueries';

const TYPING_DELAY_MS = 150;
const SKELETON_ROW_COUNT = 5;

function CityList({ title, icon, cities, onSelect }) {
  const { t, i18n } = useTranslation();
  const { joinParts } = useFormatters();

  function renderCity(city) {
    const name = getCityName(city, i18n.language);
    // The local name is the one on signs and contracts, and the region tells namesakes apart.
    const details = new Set([city.name, city.region, t(`countries.${city.country}`)]);
    details.delete(name);
    return (
      <MenuRow
        key={city.id}
        icon={icon}
        tone="neutral"
        title={name}
        description={joinParts([...details])}
        onPress={() => onSelect(city)}
      />
    );
  }

  if (cities.length === 0) return null;
  return (
    <View className="gap-2">
      {title && (
        <Text role="heading" weight="medium" color="muted">
          {title}
        </Text>
      )}
      <MenuGroup>{cities.map(renderCity)}</MenuGroup>
    </View>
  );
}

function CitiesSkeleton() {
  return (
    <SkeletonGroup className="gap-2">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} className="h-14 rounded-control" />
      ))}
    </SkeletonGroup>
  );
}

function CitySearch({ country, recentCities = [], shortcuts, onSelect }) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim(), TYPING_DELAY_MS);
  const query = useCities({ searchText, country });
  const isSearching = searchText !== '';

  function selectFirstMatch() {
    const isCurrent = isSearching && searchText === typedText.trim() && !query.isPlaceholderData;
    const [firstMatch] = query.data?.results ?? [];
    if (isCurrent && firstMatch) onSelect(firstMatch);
  }

  function renderResults({ results }) {
    if (!isSearching) {
      const cities = results.filter((city) => !recentCities.some(({ id }) => id === city.id));
      return (
        <CityList
          title={t('cities.largest')}
          icon="city-variant-outline"
          cities={cities}
          onSelect={onSelect}
        />
      );
    }
    if (results.length > 0) {
      return <CityList icon="map-marker-outline" cities={results} onSelect={onSelect} />;
    }
    return (
      <Text role="alert" color="muted" className="p-6 text-center">
        {t('cities.noMatch')}
      </Text>
    );
  }

  return (
    <>
      <Input
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        clearButtonMode="while-editing"
        maxLength={listCitiesQueryQueryMax}
        icon="magnify"
        label={t('cities.searchField')}
        placeholder={t('cities.searchField')}
        value={typedText}
        onChangeText={setTypedText}
        onSubmitEditing={selectFirstMatch}
        className="mx-gutter mb-2"
      />
      <SheetBody>
        <OfflineBanner />
        {!isSearching && shortcuts}
        {!isSearching && (
          <CityList
            title={t('cities.recent')}
            icon="history"
            cities={recentCities}
            onSelect={onSelect}
          />
        )}
        <QueryView query={query} skeleton={<CitiesSkeleton />}>
          {renderResults}
        </QueryView>
      </SheetBody>
    </>
  );
}

/**
 * A sheet that finds a city by any spelling, and closes itself after `onSelect(city)`. `country`
 * limits the results. `shortcuts` (a node) and `recentCities` show until the user types.
 */
export function CityPicker({ isVisible, onClose, onSelect, title, subtitle, ...searchProps }) {
  const { t } = useTranslation();

  function handleSelect(city) {
    onSelect(city);
    onClose();
  }

  return (
    <Sheet
      isFullHeight
      isVisible={isVisible}
      onClose={onClose}
      title={title ?? t('cities.choose')}
      subtitle={subtitle}
    >
      <CitySearch {...searchProps} onSelect={handleSelect} />
    </Sheet>
  );
}
