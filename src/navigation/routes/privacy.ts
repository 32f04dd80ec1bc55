import { lazyScreen } from '../lazyScreen';
import type { Routes } from './route';

export type PrivacyParams = {
  Privacy: undefined;
  Activity: undefined;
  DeleteAll: undefined;
};

export const privacyRoutes: Routes<PrivacyParams> = {
  Privacy: {
    path: 'settings/privacy',
    screen: lazyScreen(() => import('../../screens/Privacy/PrivacyScreen')),
    always: true,
  },
  Activity: {
    path: 'settings/activity',
    screen: lazyScreen(() => import('../../screens/Privacy/ActivityScreen')),
  },
  DeleteAll: {
    path: 'settings/delete',
    screen: lazyScreen(() => import('../../screens/Privacy/DeleteAllScreen')),
  },
};
