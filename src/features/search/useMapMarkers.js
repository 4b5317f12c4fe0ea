import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import { ClusterMarker, PriceMarker } from './MapMarkers';
import { useResultCountValues } from './useResultCountValues';

export function getPointKey({ lat, lng }) {
  return `${lat},${lng}`;
}

/** Converts the API's map `content` to the `markers` of a `MapView`. */
export function useMapMarkers({ content, selectedMarker, onPressMarker, onPressCluster }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, joinParts } = useFormatters();
  const getCountValues = useResultCountValues();
  const formatHomeCount = (totalCount) => t('search.homeCount', getCountValues({ totalCount }));
  const selectedPointKey = selectedMarker && getPointKey(selectedMarker);

  function convertMarker(marker) {
    const { count, verdict } = marker;
    const price = formatMoney(Math.round(marker.warmRent), marker.currency);
    const label = joinParts([price, t(`verdicts.${verdict}`), count > 1 && formatHomeCount(count)]);
    const isSelected = getPointKey(marker) === selectedPointKey;
    return {
      key: [getPointKey(marker), label, isSelected].join(),
      point: marker,
      label,
      content: (
        <PriceMarker price={price} verdict={verdict} count={count} isSelected={isSelected} />
      ),
      onPress: () => onPressMarker(marker),
    };
  }

  function convertCluster(cluster) {
    const label = formatHomeCount(cluster.count);
    return {
      key: [getPointKey(cluster), label].join(),
      point: cluster,
      label,
      content: <ClusterMarker countText={formatNumber(cluster.count)} />,
      onPress: () => onPressCluster(cluster),
    };
  }

  if (!content) return [];
  const otherMarkers = content.markers.filter((marker) => getPointKey(marker) !== selectedPointKey);
  // The last marker is drawn on top.
  return [
    ...content.clusters.map(convertCluster),
    ...otherMarkers.map(convertMarker),
    ...(selectedMarker ? [convertMarker(selectedMarker)] : []),
  ];
}
