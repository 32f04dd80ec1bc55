import { useSelect } from '../../../hooks/useSelect';
import type { Entry } from '../../../rules/records/entry';
import type { EntryDraft } from '../../../stores/entryDraft';

export interface DraftProps {
  draft: EntryDraft;
}

/** Each control follows only its own field, so a key renders nothing but the text. */
export const useEntryField = <Name extends keyof Entry>(draft: EntryDraft, name: Name) => ({
  value: useSelect(draft, ({ entry }) => entry[name]),
  onChange: (value: Entry[Name]) => draft.change({ [name]: value }),
});
