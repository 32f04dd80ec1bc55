import { lazyScreen } from '../lazyScreen';
import type { Routes } from './route';

export type JournalParams = {
  NewEntry: undefined;
  Entry: { id: string };
};

export const journalRoutes: Routes<JournalParams> = {
  NewEntry: {
    path: 'journal/new',
    screen: lazyScreen(() => import('../../screens/Journal/NewEntryScreen')),
    enters: 'slide_from_bottom',
  },
  Entry: {
    path: 'journal/:id',
    screen: lazyScreen(() => import('../../screens/Journal/EntryScreen')),
    enters: 'slide_from_bottom',
  },
};
