import { useFormatters } from '../../i18n/useFormatters';

/** Returns the function that gives a page's `count` for plurals, and its `countText` for display. */
export function useResultCountValues() {
  const { formatNumber } = useFormatters();
  return ({ totalCount, isTotalCountCapped }) => ({
    count: totalCount,
    countText: `${formatNumber(totalCount)}${isTotalCountCapped ? '+' : ''}`,
  });
}
