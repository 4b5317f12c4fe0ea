import { useState } from 'react';

/**
 * Returns `items` so that those of the previous render keep their order and new ones follow.
 * On Android, react-native-maps overwrites the entry at the index of an inserted child, so a marker
 * inserted before another one would leave that one on the map for good.
 */
export function useAppendOnlyOrder(items) {
  const [previousKeys, setPreviousKeys] = useState([]);
  const itemsByKey = new Map(items.map((item) => [item.key, item]));
  const keptKeys = previousKeys.filter((key) => itemsByKey.has(key));
  const keys = [...new Set([...keptKeys, ...itemsByKey.keys()])];
  if (keys.length !== keptKeys.length || keptKeys.length !== previousKeys.length) {
    setPreviousKeys(keys);
  }
  return keys.map((key) => itemsByKey.get(key));
}
