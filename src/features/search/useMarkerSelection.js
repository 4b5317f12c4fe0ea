import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';

/**
 * Holds the selected marker until `filterParams` change. It keeps the marker itself, because the
 * server can merge its point into a cluster when the viewport moves.
 */
export function useMarkerSelection(filterParams) {
  const filterKey = hashKey([filterParams]);
  const [selection, setSelection] = useState(null);
  if (selection && selection.filterKey !== filterKey) setSelection(null);
  return {
    selectedMarker: selection?.marker,
    selectMarker: (marker) => setSelection({ marker, filterKey }),
    clearSelection: () => setSelection(null),
  };
}
