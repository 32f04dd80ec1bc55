import type { EntryDraft } from '../../../stores/entryDraft';
import type { Stop } from '../../../stores/watching';

/** Only a browser unloads a page. A phone leaves the app first, which saves the draft. */
export const guardUnload = (_draft: EntryDraft): Stop | undefined => undefined;
