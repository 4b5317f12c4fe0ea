import { useState } from 'react';
import { useStore } from 'react-redux';

import { draftDiscarded, draftSaved, selectDraft } from './draftsSlice';

/**
 * Keeps a form's input across restarts. `initialDraft` is read once, so saving a keystroke does
 * not re-render the form.
 */
export function useDraft(key) {
  const store = useStore();
  const [initialDraft] = useState(() => selectDraft(store.getState(), key));
  return {
    initialDraft,
    saveDraft: (values) => store.dispatch(draftSaved({ key, values })),
    discardDraft: () => store.dispatch(draftDiscarded(key)),
  };
}
