import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import {
  ALL_COUNTRIES_BOUNDS,
  COUNTRY_BOUNDS,
  getBoundsAround,
  normalizeBounds,
  shiftBoundsBelow,
} from '../map/bounds';
import { MapFrame } from '../map/MapFrame';
import { MarkerPreview } from './MarkerPreview';
import { buildFilterParams } from './searchParams';
import { useListingMap } from './searchQueries';
import { getPointKey, useMapMarkers } from './useMapMarkers';
import { useMarkerSelection } from './useMarkerSelection';
import { useResultCountValues } from './useResultCountValues';

const CITY_RADIUS_KM = 9;
const CIRCLE_MARGIN_FACTOR = 1.1;
// The share of the map's height that the tallest `MarkerPreview` covers, with a margin.
const PREVIEW_CLEARANCE_RATIO = 0.68;

function getSearchBounds({ origin, filters: { city, country, radiusKm } }) {
  if (origin) return getBoundsAround(origin, radiusKm * CIRCLE_MARGIN_FACTOR);
  if (city) return getBoundsAround(city, CITY_RADIUS_KM);
  return COUNTRY_BOUNDS[country] ?? ALL_COUNTRIES_BOUNDS;
}

function MapStatus({ query }) {
  const { t } = useTranslation();
  const getCountValues = useResultCountValues();
  if (query.isError) {
    return <ErrorNotice error={query.error} onRetry={query.refetch} className="mx-gutter" />;
  }
  let label = t('common.loading');
  if (query.isPaused) label = t('offline.noData');
  else if (query.data?.totalCount === 0) label = t('search.noMatchesInView');
  else if (query.data) label = t('search.homeCount', getCountValues(query.data));
  return <Badge tone="overlay" label={label} className="max-w-[90%] self-center" />;
}

function AreaMap({ search, initialBounds, onOpenListing }) {
  const mapRef = useRef(null);
  const [bounds, setBounds] = useState(initialBounds);
  const filterParams = buildFilterParams(search);
  const query = useListingMap(filterParams, normalizeBounds(bounds));
  const { selectedMarker, selectMarker, clearSelection } = useMarkerSelection(filterParams);

  function openMarker(marker) {
    selectMarker(marker);
    mapRef.current.showBounds(shiftBoundsBelow(bounds, marker, PREVIEW_CLEARANCE_RATIO));
  }

  function openCluster(cluster) {
    clearSelection();
    mapRef.current.showBounds(cluster.bounds);
  }

  const markers = useMapMarkers({
    content: query.data,
    selectedMarker,
    onPressMarker: openMarker,
    onPressCluster: openCluster,
  });

  return (
    <View className="mt-1 flex-1">
      <MapFrame
        ref={mapRef}
        className="flex-1"
        initialBounds={initialBounds}
        markers={markers}
        circle={search.origin && { center: search.origin, radiusKm: search.filters.radiusKm }}
        onBoundsChange={setBounds}
        onPress={clearSelection}
      />
      <View pointerEvents="box-none" className="absolute size-full justify-between gap-2 pt-2">
        <MapStatus query={query} />
        {selectedMarker && (
          <MarkerPreview
            key={getPointKey(selectedMarker)}
            marker={selectedMarker}
            filterParams={filterParams}
            onOpenListing={onOpenListing}
            onClose={clearSelection}
          />
        )}
      </View>
    </View>
  );
}

/** Another city or radius starts a new map on that area; other filters keep the viewport. */
export function SearchMap({ search, onOpenListing }) {
  const initialBounds = getSearchBounds(search);
  return (
    <AreaMap
      key={JSON.stringify(initialBounds)}
      search={search}
      initialBounds={initialBounds}
      onOpenListing={onOpenListing}
    />
  );
}
