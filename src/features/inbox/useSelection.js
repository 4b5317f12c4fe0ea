import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPageResults } from '../../api/pagination';
import { showToast } from '../../components/feedback/Toast';
import { getErrorMessage } from '../../i18n/errorMessages';
import { playSelectionHaptic } from '../../utils/haptics';

export function canDecline(application) {
  return application.allowedActions.includes('decline');
}

function getDeclinableIds(data) {
  return getPageResults(data)
    .filter(canDecline)
    .map(({ id }) => id);
}

/** Holds the rows of the inbox `query` that the lister has picked to decline. */
export function useSelection(query) {
  const { t } = useTranslation();
  // Null outside selection mode.
  const [pickedIds, setPickedIds] = useState(null);
  const declinableIds = getDeclinableIds(query.data);
  const selectedIds = declinableIds.filter((id) => pickedIds?.has(id));

  const toggleId = useCallback((id) => {
    playSelectionHaptic();
    setPickedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);

  /** Loads the remaining pages first, so that "all" means the whole list. */
  async function selectAll() {
    let result = query.isPlaceholderData ? await query.refetch() : query;
    while (result.hasNextPage) {
      result = await result.fetchNextPage();
      if (result.isError) break;
    }
    if (result.isError) {
      showToast({ message: getErrorMessage(t, result.error), isError: true });
      return;
    }
    setPickedIds((previousIds) => previousIds && new Set(getDeclinableIds(result.data)));
  }

  return {
    isActive: pickedIds !== null,
    canStart: declinableIds.length > 0,
    isComplete: !query.hasNextPage && selectedIds.length === declinableIds.length,
    selectedIds,
    toggleId,
    selectAll,
    selectNone: () => setPickedIds(new Set()),
    exit: () => setPickedIds(null),
  };
}
