// One lazy module, since what two lazy modules share (the editor, the prompts) loads at start-up.
export { EntryScreen } from './EntryScreen';
export { NewEntryScreen } from './NewEntryScreen';
export { PromptsScreen } from './PromptsScreen';
export { RecentlyDeletedScreen } from './RecentlyDeletedScreen';
