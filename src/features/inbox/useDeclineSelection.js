import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { getPageResults } from '../../api/pagination';
import { playSelectionHaptic } from '../../utils/haptics';

export function canDecline(application) {
  return application.allowedActions.includes('decline');
}

export function isInvited(application) {
  return application.status === 'invited';
}

/** "Select all" leaves out the invited applicants, unless the list has no other open row. */
function getSelectAllRows(data) {
  const declinableRows = getPageResults(data).filter(canDecline);
  const unansweredRows = declinableRows.filter((row) => !isInvited(row));
  return unansweredRows.length > 0 ? unansweredRows : declinableRows;
}

async function fetchAllPages(query) {
  let result = query.isPlaceholderData ? await query.refetch({ throwOnError: true }) : query;
  while (result.hasNextPage) result = await result.fetchNextPage({ throwOnError: true });
  return result.data;
}

/** Holds the rows of the inbox `query` that the lister has selected to decline. */
export function useDeclineSelection(query) {
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState(null);
  const isSelected = (row) => Boolean(selectedIds?.has(row.id)) && canDecline(row);
  const declinableRows = getPageResults(query.data).filter(canDecline);

  const toggleId = useCallback((id) => {
    playSelectionHaptic();
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);

  function addAllRows(data) {
    const ids = getSelectAllRows(data).map(({ id }) => id);
    setSelectedIds((previousIds) => previousIds && new Set([...previousIds, ...ids]));
  }

  const pageLoading = useMutation({ mutationFn: () => fetchAllPages(query) });

  function exitSelection() {
    // Detaches `addAllRows`, whose rows belong to the list that is being left.
    pageLoading.reset();
    setSelectedIds(null);
  }

  const isComplete = !query.hasNextPage && getSelectAllRows(query.data).every(isSelected);
  return {
    isActive: selectedIds !== null,
    canStart: declinableRows.length > 0,
    isComplete,
    hasOmittedInvited: isComplete && !declinableRows.every(isSelected),
    isSelectingAll: pageLoading.isPending,
    selectedRows: declinableRows.filter(isSelected),
    isSelected,
    toggleId,
    selectAll: () => pageLoading.mutate(undefined, { onSuccess: addAllRows }),
    selectNone: () => setSelectedIds(new Set()),
    exitSelection,
  };
}
