import { lazyScreen } from '../lazyScreen';
import type { Routes } from './route';

export type DataParams = {
  Data: undefined;
  Restore: undefined;
};

export const dataRoutes: Routes<DataParams> = {
  Data: {
    path: 'settings/data',
    screen: lazyScreen(() => import('../../screens/Data/DataScreen')),
  },
  Restore: {
    path: 'restore',
    screen: lazyScreen(() => import('../../screens/Data/RestoreScreen')),
    always: true,
  },
};
