import { createContext, useCallback, useRef } from 'react';

import { spacing } from '../styles/tokens';

/** Holds the `scrollToView` of the enclosing form screen, sheet or dialog. */
export const ScrollToViewContext = createContext(null);

/** `scrollToView(view, offset)` scrolls to a descendant of `contentRef`, and ignores other views. */
export function useScrollToView(scrollViewRef) {
  const contentRef = useRef(null);
  const scrollToView = useCallback(
    (view, offset = spacing.gutter) => {
      view?.measureLayout(contentRef.current, (x, y) =>
        scrollViewRef.current?.scrollTo({ y: y - offset }),
      );
    },
    [scrollViewRef],
  );
  return { contentRef, scrollToView };
}
