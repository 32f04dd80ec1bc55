import type { EntryDraft } from '../../../stores/entryDraft';
import type { Stop } from '../../../stores/watching';

/** Saves as a reload begins, since a write started when the page is hidden is abandoned. */
export function guardUnload(draft: EntryDraft): Stop | undefined {
  function beforeUnload(event: BeforeUnloadEvent) {
    draft.flush();
    if (draft.getState().status === 'notSaved') event.preventDefault();
  }
  addEventListener('beforeunload', beforeUnload);
  return () => removeEventListener('beforeunload', beforeUnload);
}
