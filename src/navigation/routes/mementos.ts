import { lazyScreen } from '../lazyScreen';
import type { Routes } from './route';

export type MementosParams = {
  Insights: undefined;
};

export const mementosRoutes: Routes<MementosParams> = {
  Insights: {
    path: 'insights',
    screen: lazyScreen(() => import('../../screens/Insights/InsightsScreen')),
  },
};
