import { useRef, useState } from 'react';

/** Wraps `onPress` so that taps are ignored while the promise that it returned is pending. */
export function useSinglePress(onPress) {
  // The ref also blocks a second tap that arrives before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function updatePending(value) {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handlePress() {
    if (isPendingRef.current) return;
    const result = onPress();
    if (result instanceof Promise) {
      updatePending(true);
      result.finally(() => updatePending(false));
    }
  }

  return { handlePress, isPending };
}
