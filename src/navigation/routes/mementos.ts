import { lazyScreen } from '../lazyScreen';
import type { Routes } from './route';

export type MementosParams = {
  Insights: undefined;
  OnThisDay: undefined;
  WeekMementos: { start: string };
  SavedQuote: { id: string };
  PracticeLog: { id: string };
};

export const mementosRoutes: Routes<MementosParams> = {
  Insights: {
    path: 'insights',
    screen: lazyScreen(() => import('../../screens/Insights/InsightsScreen')),
  },
  OnThisDay: {
    path: 'mementos/on-this-day',
    screen: lazyScreen(() => import('../../screens/Mementos/OnThisDayScreen')),
  },
  WeekMementos: {
    path: 'mementos/week/:start',
    screen: lazyScreen(() => import('../../screens/Mementos/WeekScreen')),
  },
  SavedQuote: {
    path: 'mementos/quote/:id',
    screen: lazyScreen(() => import('../../screens/Mementos/SavedQuoteScreen')),
  },
  PracticeLog: {
    path: 'mementos/practice/:id',
    screen: lazyScreen(() => import('../../screens/Mementos/PracticeLogScreen')),
  },
};
