/** Invalidates each query whose key starts with one of `roots`. Resolves after the refetches. */
export function invalidateQueryRoots(queryClient, roots) {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => roots.includes(queryKey[0]),
  });
}
