import { useRef } from 'react';

/**
 * Runs an action once a modal has finished closing: until then iOS cannot present another modal.
 * Pass `handleHidden` as the modal's `onHidden`.
 */
export function useActionAfterClose(onClose) {
  const actionRef = useRef(null);

  function closeAndRun(action) {
    actionRef.current = action;
    onClose();
  }

  function handleHidden() {
    const action = actionRef.current;
    actionRef.current = null;
    action?.();
  }

  return { closeAndRun, handleHidden };
}
