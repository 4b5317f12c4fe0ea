/** Spread into `useInfiniteQuery`; its `pageParam` is then the request's `cursor`. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (lastPage) => lastPage.nextCursor,
};

export function getPageResults(data) {
  return data?.pages.flatMap((page) => page.results) ?? [];
}

/** Returns infinite-query `data` with each page's results replaced by `transform(results)`. */
export function mapPageResults(data, transform) {
  if (!data) return data;
  const pages = data.pages.map((page) => ({ ...page, results: transform(page.results) }));
  return { ...data, pages };
}

/**
 * Returns infinite-query `data` reduced to the results that match `predicate`, as the placeholder
 * of a filtered list. Returns undefined if only a page that is not loaded could hold a match.
 */
export function filterLoadedPages(data, predicate) {
  if (!data) return undefined;
  const filteredData = mapPageResults(data, (results) => results.filter(predicate));
  const isComplete = data.pages.at(-1).nextCursor === null;
  return isComplete || getPageResults(filteredData).length > 0 ? filteredData : undefined;
}

/**
 * Updates the row `rowId` and the list's totals in an infinite `query` with one request. A row
 * that has left its page is removed. The other rows and the cursors stay as they are.
 */
export async function refetchPageOfRow(queryClient, query, rowId) {
  const { pages, pageParams } = query.state.data;
  const isTargetRow = (row) => row.id === rowId;
  const pageIndex = pages.findIndex((page) => page.results.some(isTargetRow));
  const { results, nextCursor, ...totals } = await query.options.queryFn({
    pageParam: pageParams[Math.max(pageIndex, 0)],
  });
  const updateRow = (row) => (isTargetRow(row) ? results.filter(isTargetRow) : row);
  const updatePage = (page) => ({ ...page, ...totals, results: page.results.flatMap(updateRow) });
  queryClient.setQueryData(
    query.queryKey,
    (data) => data && { ...data, pages: data.pages.map(updatePage) },
  );
}
