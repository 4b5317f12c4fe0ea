/** Presents several queries to `QueryView` as one. `combineData` receives the data of each. */
export function combineQueries(queries, combineData) {
  const incompleteQueries = queries.filter((query) => query.data === undefined);
  const failedQuery = incompleteQueries.find((query) => query.isError);
  const hasData = incompleteQueries.length === 0;
  return {
    data: hasData ? combineData(...queries.map((query) => query.data)) : undefined,
    isPaused: incompleteQueries.some((query) => query.isPaused),
    isError: Boolean(failedQuery),
    error: failedQuery?.error,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
