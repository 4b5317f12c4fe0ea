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
