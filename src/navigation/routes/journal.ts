import { lazyScreens } from '../lazyScreen';
import type { Routes } from './route';

export type JournalParams = {
  /** The editor adds `id` once there is something to find again after a reload. */
  NewEntry: { id?: string; promptId?: string; day?: string } | undefined;
  Entry: { id: string };
  Prompts: { day?: string } | undefined;
  RecentlyDeleted: undefined;
};

const screen = lazyScreens(() => import('../../screens/Journal'));

export const journalRoutes: Routes<JournalParams> = {
  NewEntry: { path: 'journal/new', screen: screen('NewEntryScreen'), enters: 'slide_from_bottom' },
  Prompts: { path: 'journal/prompts', screen: screen('PromptsScreen') },
  RecentlyDeleted: { path: 'journal/deleted', screen: screen('RecentlyDeletedScreen') },
  Entry: { path: 'journal/:id', screen: screen('EntryScreen'), enters: 'slide_from_bottom' },
};
